import '../global.css';

import { registerRootComponent } from 'expo';
import { View } from 'react-native';

import { App } from '../App';
import { createServiceLoader } from '../src/services/createServices';
import { loadDemoFleet } from './demo/loadDemoFleet';
import { DevPanel } from './panel/DevPanel';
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
const isPanelVisible = new URLSearchParams(location.search).get('panel') !== 'hidden';

function PreviewRoot() {
  return (
    <View style={{ flex: 1 }}>
      <App platform={preview.platform} loadServices={loadServices} />
      {isPanelVisible && <DevPanel preview={preview} />}
    </View>
  );
}

registerRootComponent(PreviewRoot);
