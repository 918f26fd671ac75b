import { createI18n } from '.';
import { translations } from './translations';

const INTERPOLATION_VALUES = {
  count: 6,
  property: 'Alfama River Loft',
  radius: 200,
  time: '10:00',
};

it.each([
  [
    'auth:failures.accountNotFound',
    'Account not found, contact your coordinator',
  ],
  ['common:tabs.today', 'Today'],
  ['common:tabs.upcoming', 'Upcoming'],
  ['common:tabs.done', 'Done'],
  ['common:retry', 'Retry'],
  ['common:settings', 'Settings'],
  ['photos:kind.before', 'Before'],
  ['photos:kind.after', 'After'],
  ['settings:signOut.action', 'Sign out'],
  ['site:openAccess', 'Open access'],
  ['site:directions', 'Directions'],
  ['site:access.showAgain', 'Show again'],
  ['site:access.refusals.too_far.message', 'Move within 200 m of the property'],
  [
    'site:access.refusals.denied.title',
    'Location needed to show access details',
  ],
  [
    'site:access.refusals.blocked.title',
    'Location needed to show access details',
  ],
  ['site:calendar.add', 'Add to calendar'],
  ['site:calendar.eventTitle', 'Cleaning – Alfama River Loft'],
  ['site:wifi.join', 'Join'],
  ['site:wifi.joinFailed', "Couldn't join Wi-Fi"],
  ['sync:sendState.pending', 'Waiting'],
  ['tasks:action.accept', 'Accept'],
  ['tasks:action.start', 'Start'],
  ['tasks:action.complete', 'Complete'],
  ['tasks:completed.unsentPhotos', 'Completed, 6 photos still to send'],
  ['tasks:confirm.after', 'At least 1 after photo'],
  ['tasks:detail.startFrom', 'You can start from 10:00'],
  ['tasks:list.empty', 'No tasks yet – new ones arrive by notification'],
  ['tasks:list.offline', 'Offline – showing saved tasks'],
  ['tasks:removal.cancelled', 'Task cancelled'],
])('%s has the required English text', (key, expectedText) => {
  expect(createI18n('en').t(key, INTERPOLATION_VALUES)).toBe(expectedText);
});

it('binds French double punctuation and guillemets with a no-break space', () => {
  const lines = JSON.stringify(translations.fr, null, 1).split('\n');
  const texts = lines.map(line => line.replace(/^\s*"\w+": /, ''));

  expect(
    texts.filter(text => /(?<!\u00A0)[:;?!»]|«(?!\u00A0)/.test(text)),
  ).toEqual([]);
});
