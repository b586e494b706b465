import type { PlatformAdapters } from '../platform/adapters';
import { createConnectivityService } from './connectivityService';
import { createCredentialService } from './credentialService';
import { createLocaleService } from './localeService';
import { createMinerGateway } from './minerGateway';
import { createMinerService } from './minerService';
import { createPollingService } from './polling/pollingService';
import { createRuleService } from './ruleService';
import { createServiceContext } from './serviceContext';
import { createSettingsService } from './settingsService';

export type CoreServices = Awaited<ReturnType<typeof createCoreServices>>;

/** The fleet, its settings and the poll cycle, which every feature builds on. */
export async function createCoreServices(platform: PlatformAdapters) {
  const context = await createServiceContext(platform);
  const settings = await createSettingsService(context);
  const locale = createLocaleService({ ...context, settings });
  const rules = await createRuleService(context);
  const credentials = createCredentialService(context);
  const miners = await createMinerService({ ...context, rules, credentials });
  const connectivity = createConnectivityService({ ...context, miners });
  const gateway = createMinerGateway({ ...context, credentials, miners });
  const polling = createPollingService({ ...context, miners, rules, connectivity, gateway });
  return {
    ...context,
    settings,
    locale,
    rules,
    credentials,
    miners,
    connectivity,
    gateway,
    polling,
  };
}
