import type { WidgetSnapshot } from './widgetSnapshot';

/** The summary as lines of plain text, for the screen reader and the ongoing notification. */
export function formatSummaryLines(snapshot: WidgetSnapshot): { headline: string; detail: string } {
  if (snapshot.isEmpty) return { headline: snapshot.title, detail: snapshot.emptyText };
  const joinParts = (parts: string[]) => parts.filter((part) => part !== '').join(' · ');
  return {
    headline: joinParts([
      `${snapshot.hashrateValue} ${snapshot.hashrateUnit}`.trim(),
      snapshot.otherHashratesText,
      `${snapshot.onlineLabel} ${snapshot.onlineValue}`,
    ]),
    detail: joinParts([
      `${snapshot.hottestLabel} ${snapshot.hottestValue}`,
      `${snapshot.costLabel} ${snapshot.costValue}`,
      snapshot.updatedText,
    ]),
  };
}
