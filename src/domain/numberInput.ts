export type NumberInputError = 'empty' | 'not_a_number' | 'ambiguous_separator';
export type NumberInput = { value: number } | { error: NumberInputError };

/** Spaces of any width and apostrophes, between groups of three digits. */
const GROUP_SPACE_PATTERN = /(\d)[\s'’](?=\d{3}(?!\d))/g;
const PLAIN_PATTERN = /^-?(?:\d+[.,]?\d*|[.,]\d+)(?:e[-+]?\d+)?$/i;
const COMMA_GROUPS_PATTERN = /^-?[1-9]\d{0,2}(?:,\d{3})+(?:\.\d*)?$/;
const DOT_GROUPS_PATTERN = /^-?[1-9]\d{0,2}(?:\.\d{3})+(?:,\d*)?$/;
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

export interface NumberRange {
  min: number;
  max: number;
  isInteger?: boolean;
}

export function isInRange(value: number, { min, max, isInteger = false }: NumberRange): boolean {
  return value >= min && value <= max && (!isInteger || Number.isInteger(value));
}

function resolveAmbiguousNumber(text: string, range: NumberRange | undefined): NumberInput {
  const asDecimal = Number(text.replace(',', '.'));
  const asGrouped = Number(text.replace(/[.,]/, ''));
  const isDecimalPossible = !range || (!range.isInteger && isInRange(asDecimal, range));
  const isGroupedPossible = !range || isInRange(asGrouped, range);
  if (isDecimalPossible && isGroupedPossible) return { error: 'ambiguous_separator' };
  return { value: isGroupedPossible ? asGrouped : asDecimal };
}

/**
 * Reads a typed number with either decimal separator, digit groups or an exponent. "1,400" and
 * "1.400" can each mean 1400 or 1.4, and are refused unless only one of the two fits `range`.
 * The caller still checks the range of the result.
 */
export function parseNumberInput(input: string, range?: NumberRange): NumberInput {
  const text = input.normalize('NFKC').trim().replace('−', '-').replace(GROUP_SPACE_PATTERN, '$1');
  if (text === '') return { error: 'empty' };
  if (AMBIGUOUS_PATTERN.test(text)) return resolveAmbiguousNumber(text, range);

  let value = NaN;
  if (PLAIN_PATTERN.test(text)) value = Number(text.replace(',', '.'));
  else if (COMMA_GROUPS_PATTERN.test(text)) value = Number(text.replaceAll(',', ''));
  else if (DOT_GROUPS_PATTERN.test(text))
    value = Number(text.replaceAll('.', '').replace(',', '.'));
  return Number.isFinite(value) ? { value } : { error: 'not_a_number' };
}
