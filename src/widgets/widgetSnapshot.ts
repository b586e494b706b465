/** The fleet summary for every widget, as formatted text. Widget storage rejects null. */
export interface WidgetSnapshot {
  isEmpty: boolean;
  hashrateValue: string;
  hashrateUnit: string;
  onlineValue: string;
  hottestValue: string;
  costValue: string;
  updatedText: string;
  staleAt: number;
}
