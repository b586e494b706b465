import type { PreviewPage } from '../browser/previewPage';

export interface ScenarioContext extends PreviewPage {
  /** Saves `screenshots/<width>[-<language>]/<name>.png` and reports text and control defects. */
  capture(name: string): Promise<void>;
}

/** Walks a fresh installation through some screens and states. It always navigates in English. */
export type Scenario = (context: ScenarioContext) => Promise<void>;
