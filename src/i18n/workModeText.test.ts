import { createTranslator } from './index';
import { formatWorkMode } from './workModeText';

it.each([
  ['Default', 'Standard'],
  ['Low power', 'Sparsam'],
  ['Custom', 'Eigener'],
  ['Super', 'Super'],
  ['415MHz', '415MHz'],
  ['constructor', 'constructor'],
])('shows the work mode %s as %s in German', (workModeId, expected) => {
  expect(formatWorkMode(createTranslator('de').t, workModeId)).toBe(expected);
});
