import { z } from 'zod';

import { LANGUAGES } from './languages';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const timeOfDaySchema = z.iso.time({ precision: -1 });

/** A stored value that is missing or invalid takes its default, and the others are kept. */
export const settingsSchema = z.object({
  /** Null until the merchant chooses on first launch. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  theme: z.enum(THEME_PREFERENCES).catch('system'),
  hideAmounts: z.boolean().catch(false),
  appLock: z.boolean().catch(false),
  closingBell: z.boolean().catch(true),
  closingBellTime: timeOfDaySchema.catch('19:00'),
  debtAlerts: z.boolean().catch(true),
  debtAlertDays: z.int().min(1).catch(7),
  weeklySummary: z.boolean().catch(false),
  quietStart: timeOfDaySchema.catch('21:00'),
  quietEnd: timeOfDaySchema.catch('07:00'),
  isBackupPromptDismissed: z.boolean().catch(false),
  isNotificationPromptDismissed: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** True when notifications must show no name or figure. */
export function isLedgerPrivate({ appLock, hideAmounts }: Settings): boolean {
  return appLock || hideAmounts;
}
