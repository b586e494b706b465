import { iCloudSyncStore } from './iCloudSyncStore';
import { iosLocalNetworkAccess } from './iosLocalNetworkAccess';
import { createIosWidgetPublisher } from './iosWidgetPublisher';
import type * as SystemAdapters from './systemAdapters';

export const createSystemAdapters: typeof SystemAdapters.createSystemAdapters = (clock) => ({
  localNetwork: iosLocalNetworkAccess,
  syncStore: iCloudSyncStore,
  widgets: createIosWidgetPublisher(clock),
});

// An iOS widget replays its stored timeline and never calls the app.
export const registerWidgetHandler: typeof SystemAdapters.registerWidgetHandler = () => undefined;
