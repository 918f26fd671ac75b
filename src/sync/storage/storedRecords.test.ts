import { ACCOUNT_FORMAT } from '../account/accountRecord';
import { CAPTURE_FORMAT } from '../photos/photoCapture';
import { PREFERENCES_FORMAT } from '../preferences';
import { DISPLAYED_ALERTS_FORMAT } from '../push/notificationTray';
import { PROMPT_DISMISSAL_FORMAT } from '../push/promptDismissal';
import { QUEUE_FORMAT } from '../queue/pendingQueue';
import { DRAFTS_FORMAT } from '../reports/reportDrafts';
import { CLOCK_FORMAT } from '../serverClock';
import { EVENT_LINKS_FORMAT } from '../site/calendarEvents';
import { WIFI_OWNER_FORMAT } from '../site/wifiConnector';
import { TASK_LIST_FORMAT } from '../tasks/storedTaskList';
import { createRecordStorage } from './recordStorage';
// What released versions wrote on phones. Never edit it: migrate instead.
import VERSION_1_RECORDS from './storedRecords.v1.json';

it.each([
  ACCOUNT_FORMAT,
  CAPTURE_FORMAT,
  CLOCK_FORMAT,
  DISPLAYED_ALERTS_FORMAT,
  DRAFTS_FORMAT,
  EVENT_LINKS_FORMAT,
  PREFERENCES_FORMAT,
  PROMPT_DISMISSAL_FORMAT,
  QUEUE_FORMAT,
  TASK_LIST_FORMAT,
  WIFI_OWNER_FORMAT,
])('opens version 1 of the $name record whole', async format => {
  const stored = VERSION_1_RECORDS[format.name];
  const storage = { getItem: async () => JSON.stringify(stored) };
  const record = createRecordStorage(storage, {
    reportError: jest.fn(),
  }).getRecord(format);

  await record.load();

  expect(record.getState()).toEqual(stored.value);
});
