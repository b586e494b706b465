import './global.css';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { defineBackgroundTask } from './src/platform/native/backgroundTask';
import { createNativeAdapters } from './src/platform/native/nativeAdapters';
import { registerWidgetHandler } from './src/platform/native/systemAdapters';
import { createServiceLoader } from './src/services/createServices';
import { runDetached } from './src/utils/runDetached';

const platform = createNativeAdapters();
const loadServices = createServiceLoader(platform);

// The system also evaluates this module with no user interface, to run one of these two.
defineBackgroundTask(async () => (await loadServices()).background.runBackgroundCheck());
registerWidgetHandler(platform.clock, async () => (await loadServices()).widgets.buildSnapshot());

runDetached(SplashScreen.preventAutoHideAsync());
registerRootComponent(() =>
  createElement(App, { platform, loadServices, onReady: SplashScreen.hide }),
);
