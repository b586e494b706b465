import { fontSizes } from '../constants/theme';

/** JetBrains Mono advances 0.6 em per character, so a cell's width follows from its text. */
const MONO_ADVANCE_EM = 0.6;
const LABEL_LETTER_SPACING = 1;
/** Horizontal padding and the divider. */
const CELL_INSET = 23;

interface MetricText {
  label: string;
  value: string;
}

function calculateCellWidth({ label, value }: MetricText, fontScale: number): number {
  const labelWidth = label.length * (fontSizes.label * MONO_ADVANCE_EM + LABEL_LETTER_SPACING);
  const valueWidth = value.length * fontSizes.body * MONO_ADVANCE_EM;
  return Math.ceil(Math.max(labelWidth, valueWidth) * fontScale) + CELL_INSET;
}

/** The relative width of each column: `maxColumnCount` columns if they fit, else two, else one. */
export function calculateColumnWidths(
  metrics: readonly MetricText[],
  maxColumnCount: number,
  availableWidth: number,
  fontScale: number,
): number[] {
  const cellWidths = metrics.map((metric) => calculateCellWidth(metric, fontScale));
  for (const columnCount of [maxColumnCount, Math.min(maxColumnCount, 2)]) {
    const columnWidths = Array.from({ length: columnCount }, (_, column) =>
      Math.max(0, ...cellWidths.filter((_width, index) => index % columnCount === column)),
    );
    if (Math.max(...columnWidths) * columnCount <= availableWidth) return columnWidths.fill(1);
    if (columnWidths.reduce((sum, width) => sum + width, 0) <= availableWidth) return columnWidths;
  }
  return [1];
}
