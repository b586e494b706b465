import type { PreviewPage } from '../browser/previewPage';

export interface ScenarioContext extends PreviewPage {
  /** Saves `screenshots/<size>/<name>.png`. */
  capture(name: string): Promise<void>;
}

/** Walks a fresh installation through some screens and states. */
export type Scenario = (context: ScenarioContext) => Promise<void>;
