import { calculateColumnWidths } from './metricColumns';

const METRICS = [
  { label: 'Online', value: '5/6' },
  { label: 'Power', value: '~1,373 W' },
  { label: 'Cost/day', value: '$6.59' },
  { label: 'Hottest', value: '78°C' },
];

it.each([
  [356, 1, 4],
  [286, 1, 2],
  [356, 2, 2],
  [286, 2, 1],
])('fits availableWidth=%d at fontScale=%d with %d columns', (width, fontScale, columnCount) => {
  expect(calculateColumnWidths(METRICS, 4, width, fontScale)).toHaveLength(columnCount);
});
