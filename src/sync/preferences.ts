import * as z from 'zod';
import { zLocale } from '../api/generated/zod.gen';
import type { RecordFormat } from './storage/recordStorage';

const zPreferences = z.object({
  /** Null follows the device's language. */
  language: zLocale.nullable(),
  isWifiAutomatic: z.boolean(),
  /** Null selects the primary calendar. */
  calendarId: z.string().nullable(),
});

/** Settings of the phone. They apply to every worker who signs in on it. */
export type Preferences = z.infer<typeof zPreferences>;

export const PREFERENCES_FORMAT: RecordFormat<Preferences> = {
  name: 'preferences',
  version: 1,
  schema: zPreferences,
  initialValue: { language: null, isWifiAutomatic: true, calendarId: null },
};
