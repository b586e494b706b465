/** Must equal the widget's `name` in both widget plugins of app.json. */
export const WIDGET_NAME = 'FleetSummary';

/**
 * The fleet summary for every widget, as translated and formatted text. iOS widget storage rejects
 * null. Other Android apps can read a widget's image, so it holds no address, name or worker.
 */
export interface WidgetSnapshot {
  /** The heading of the summary, and the name of its Android notification channel. */
  title: string;
  isEmpty: boolean;
  emptyText: string;
  /** The algorithm that draws the most power, and its total. */
  hashrateLabel: string;
  hashrateValue: string;
  hashrateUnit: string;
  /** The totals of the remaining algorithms on one line, or the empty string. */
  otherHashratesText: string;
  onlineLabel: string;
  onlineValue: string;
  /** Whether a miner is offline or stuck. */
  hasFault: boolean;
  hottestLabel: string;
  hottestValue: string;
  costLabel: string;
  costValue: string;
  /** Names an absolute time, because a widget is not redrawn as time passes. */
  updatedText: string;
  /** Replaces `updatedText` from `staleAt` on. */
  staleText: string;
  /** Epoch milliseconds. */
  staleAt: number;
}
