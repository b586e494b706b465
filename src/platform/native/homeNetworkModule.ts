import { requireOptionalNativeModule } from 'expo';

import type { PermissionStatus } from '../adapters';

interface HomeNetworkModule {
  /** iOS only. `host` is another address on the phone's subnet. */
  checkLocalNetworkAccess?(host: string): Promise<PermissionStatus>;
  /** iOS only. */
  excludeFromBackup?(directoryPath: string): Promise<void>;
  /** Android only. */
  readDisplayName?(documentUri: string): Promise<string | null>;
}

/** The local module in modules/home-network. The app also runs in a build that lacks it. */
export const homeNetworkModule = requireOptionalNativeModule<HomeNetworkModule>('HomeNetwork');
