import type { Services } from '../src/services/createServices';
import type { PreviewPlatform } from './standIns/createPreviewPlatform';

/** What the dev entry gives the dev panel and, as `window.preview`, the browser scripts. */
export interface PreviewHandle extends PreviewPlatform {
  loadServices(): Promise<Services>;
  loadDemoFleet(): Promise<void>;
}

declare global {
  interface Window {
    preview: PreviewHandle;
  }
}
