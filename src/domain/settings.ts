import { z } from 'zod';

export const LANGUAGES = ['en', 'de', 'es', 'fr', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

export const SORT_ORDERS = [
  'type',
  'name',
  'hashrate',
  'temperature',
  'power',
  'bestShare',
] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const POLL_INTERVAL_RANGE_S = { min: 5, max: 60 };
/** Wide enough for currencies with a small unit. */
export const KWH_RATE_RANGE = { min: 0, max: 100_000 };
export const MAX_CURRENCY_LENGTH = 5;
/** The `muteUntil` of "until turned off". */
export const MUTED_INDEFINITELY = Number.MAX_SAFE_INTEGER;

/** Settings of this installation; none of them syncs. An absent value takes its default. */
export const settingsSchema = z.object({
  kwhRate: z.number().min(KWH_RATE_RANGE.min).max(KWH_RATE_RANGE.max).nullable().catch(null),
  currency: z.string().min(1).max(MAX_CURRENCY_LENGTH).catch('USD'),
  pollS: z.int().min(POLL_INTERVAL_RANGE_S.min).max(POLL_INTERVAL_RANGE_S.max).catch(10),
  temperatureUnit: z.enum(['C', 'F']).catch('C'),
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  viewMode: z.enum(['list', 'grid']).catch('list'),
  sortOrder: z.enum(SORT_ORDERS).catch('type'),
  sound: z.boolean().catch(true),
  muteUntil: z.number().nullable().catch(null),
  syncEnabled: z.boolean().catch(false),
  isAutoRecoveryEnabled: z.boolean().catch(false),
});
export type Settings = z.infer<typeof settingsSchema>;
