import '../global.css';

import { registerRootComponent } from 'expo';

import { App } from '../App';
import { createServiceLoader } from '../src/services/createServices';
import { loadDemoFleet } from './demo/loadDemoFleet';
import type { PreviewHandle } from './previewHandle';
import { createPreviewPlatform } from './standIns/createPreviewPlatform';

const previewPlatform = createPreviewPlatform();
const loadServices = createServiceLoader(previewPlatform.platform);
const preview: PreviewHandle = {
  ...previewPlatform,
  loadServices,
  loadDemoFleet: () => loadServices().then(loadDemoFleet),
};
window.preview = preview;

function PreviewRoot() {
  return <App platform={preview.platform} loadServices={loadServices} />;
}

registerRootComponent(PreviewRoot);
