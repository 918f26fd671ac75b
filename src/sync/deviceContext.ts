import type { i18n as I18n } from 'i18next';
import { createI18n } from '../i18n/createI18n';
import { findBestLanguage } from '../i18n/languages';
import type { Services } from '../services/Services';
import { type Account, ACCOUNT_FORMAT } from './account/accountRecord';
import { type Preferences, PREFERENCES_FORMAT } from './preferences';
import { createServerClock, type ServerClock } from './serverClock';
import {
  createRecordStorage,
  type RecordStorage,
  type StoredRecord,
} from './storage/recordStorage';

/** The state that belongs to the phone and outlives a worker's session. */
export interface DeviceContext {
  services: Services;
  records: RecordStorage;
  clock: ServerClock;
  /** Its language follows `preferences`. */
  i18n: I18n;
  preferences: StoredRecord<Preferences>;
  account: StoredRecord<Account>;
}

export function createDeviceContext(services: Services): DeviceContext {
  const records = createRecordStorage(services.storage, services.crashReports);
  const preferences = records.getRecord(PREFERENCES_FORMAT);
  const deviceLanguage = findBestLanguage(services.locale.getLanguageTags());
  const i18n = createI18n(deviceLanguage);

  preferences.subscribe(({ language }, previous) => {
    if (language !== previous.language) {
      void i18n.changeLanguage(language ?? deviceLanguage);
    }
  });

  return {
    services,
    records,
    clock: createServerClock(records, services.crashReports),
    i18n,
    preferences,
    account: records.getRecord(ACCOUNT_FORMAT),
  };
}
