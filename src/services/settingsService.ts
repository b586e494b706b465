import { createStore } from 'zustand/vanilla';

import { defineStoredValue } from '../db/storedValueRepository';
import { settingsSchema, type Settings } from '../domain/settings';
import type { ServiceContext } from './serviceContext';

const storedSettings = defineStoredValue('settings', settingsSchema);

export type SettingsService = Awaited<ReturnType<typeof createSettingsService>>;

export async function createSettingsService({ database }: ServiceContext) {
  const initialSettings = (await storedSettings.readValue(database)) ?? settingsSchema.parse({});
  const store = createStore<Settings>(() => initialSettings);

  return {
    store,
    /** The store changes only after the commit, so a failed save leaves the old values on screen. */
    updateSettings: (changes: Partial<Settings>): Promise<void> =>
      database.runTransaction(async (transaction) => {
        const settings = { ...store.getState(), ...changes };
        await storedSettings.writeValue(transaction, settings);
        transaction.afterCommit(() => store.setState(settings));
      }),
  };
}
