import { findMaximum } from '../../utils/numbers';
import { defineField } from '../replyFields';

const NUMBER_PATTERN = /-?\d+(?:\.\d+)?/g;

/** The highest valid number in text such as "31|38" or "1500 rpm / 1560 rpm". */
export function defineMaximumField(parseValue: (value: unknown) => number | null) {
  return defineField((value) =>
    typeof value === 'string'
      ? findMaximum((value.match(NUMBER_PATTERN) ?? []).map(parseValue))
      : parseValue(value),
  );
}
