import {
  createAndroidWidgetPublisher,
  registerAndroidWidgetHandler,
} from './androidWidgetPublisher';
import { directorySyncStore } from './directorySyncStore';
import type * as SystemAdapters from './systemAdapters';

export const createSystemAdapters: typeof SystemAdapters.createSystemAdapters = (clock) => ({
  // Below target SDK 37, the INTERNET permission includes the local network.
  localNetwork: { checkAccess: () => Promise.resolve('granted') },
  syncStore: directorySyncStore,
  widgets: createAndroidWidgetPublisher(clock),
});

export const registerWidgetHandler: typeof SystemAdapters.registerWidgetHandler =
  registerAndroidWidgetHandler;
