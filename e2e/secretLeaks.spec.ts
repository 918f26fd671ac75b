import { DEFAULT_SECRET } from '../dev/backend/properties';
import { expect, test } from './support/fixtures';
import { getButton, openAccess, openTask } from './support/site';

const { accessCode, wifiSsid, wifiPassword } = DEFAULT_SECRET;
const SECRETS = [accessCode, wifiSsid, wifiPassword];

function findSecrets(text: string): string[] {
  return SECRETS.filter(secret => text.includes(secret));
}

// The page cannot reach the query cache; tests/app/secretLeaks.test.tsx searches it.
// Crash reports go to a stand-in here; tests/app/sentryLeaks.test.tsx runs the real SDK.
test('secrets that were on screen are found nowhere else', async ({
  page,
  phone,
  backOffice,
  createTask,
  serverLog,
  allowedErrors,
}) => {
  allowedErrors.push(/^Crash report/);
  const consoleLog: string[] = [];
  page.on('console', message => consoleLog.push(message.text()));
  const task = await createTask({ status: 'accepted' });
  await phone.signIn();
  await openTask(page, task.id);
  await getButton(page, 'Add to calendar').click();
  await expect(getButton(page, 'In calendar')).toBeEnabled();

  // The full disk fails the first join, which sends a crash report from code that holds the secrets.
  await phone.setDeviceState({ isDiskFull: true });
  const accessResponse = page.waitForResponse(/\/access$/);
  const panel = await openAccess(page);
  await expect(page.getByText("Couldn't join Wi-Fi")).toBeVisible();
  await phone.setDeviceState({ isDiskFull: false });
  await getButton(panel, 'Join').click();
  await expect(panel).toContainText('Connected');
  await getButton(panel, 'Show password').click();
  await expect(panel).toContainText(wifiPassword);
  expect(findSecrets(await panel.innerText())).toEqual(SECRETS);

  await phone.setDeviceState({ appStatus: 'background' });
  await expect(panel).toContainText('Access details hidden');
  await backOffice.rescheduleTask(task.id, 15);
  await phone.expectDeviceField('notificationLog').not.toEqual([]);

  const { calendarEvents, notificationLog, crashReports, credentials } =
    await phone.getDeviceState();
  const outputs = {
    renderedTree: await page.content(),
    storage: await phone.readAppStorage(),
    keychain: JSON.stringify(credentials),
    consoleLog: consoleLog.join('\n'),
    serverLog: serverLog.join(''),
    calendar: JSON.stringify(calendarEvents),
    notifications: JSON.stringify(notificationLog),
    crashReports: JSON.stringify(crashReports),
  };
  for (const [name, text] of Object.entries(outputs)) {
    expect(findSecrets(text), name).toEqual([]);
  }
  expect((await accessResponse).headers()['cache-control']).toBe('no-store');
  // An empty output would pass the search above.
  expect(outputs).toMatchObject({
    storage: expect.stringContaining('wifiOwner'),
    serverLog: expect.stringContaining(`/tasks/${task.id}/access`),
    calendar: expect.stringContaining('Alfama River Loft'),
    crashReports: expect.stringContaining('join_wifi'),
  });
});
