import { DEFAULT_SECRET } from '../dev/backend/properties';
import { expect, test } from './support/fixtures';
import { getButton, openAccess, openTask } from './support/site';

const { accessCode, wifiSsid, wifiPassword } = DEFAULT_SECRET;
let taskId: string;

test.beforeEach(async ({ phone, createTask }) => {
  taskId = (await createTask({ status: 'in_progress' })).id;
  await phone.signIn();
});

test('acceptance check 11: Wi-Fi join refused', async ({ page, phone }) => {
  await phone.setDeviceState({ wifiAnswer: 'ask' });
  await openTask(page, taskId);
  const panel = await openAccess(page);
  await expect(panel).toContainText('Access details hidden');

  await getButton(page, 'Don’t allow').click();

  await expect(page.getByRole('alert')).toContainText("Couldn't join Wi-Fi");
  await expect(panel.getByText(wifiSsid)).toBeInViewport();
  await getButton(panel, 'Show password').click();
  await expect(panel).toContainText(wifiPassword);
});

test('Join connects once the network is in range', async ({ page, phone }) => {
  await phone.setDeviceState({ isWifiInRange: false });
  await openTask(page, taskId);
  const panel = await openAccess(page);
  await expect(page.getByRole('alert')).toContainText("Couldn't join Wi-Fi");

  await phone.setDeviceState({ isWifiInRange: true });
  await getButton(panel, 'Join').click();

  await expect(panel).toContainText('Connected');
});

test('with Automatic Wi-Fi off, the panel joins nothing', async ({
  page,
  phone,
}) => {
  await getButton(page, 'Settings').click();
  const automaticWifi = page.getByRole('switch', { name: 'Automatic Wi-Fi' });
  await automaticWifi.click();
  await expect(automaticWifi).not.toBeChecked();
  await getButton(page, 'Back').click();
  await openTask(page, taskId);

  const panel = await openAccess(page);

  await expect(panel).toContainText(accessCode);
  await expect(getButton(panel, 'Join')).toBeEnabled();
  expect((await phone.getDeviceState()).savedWifiNetworks).toEqual([]);
});

test('a completion that the app missed removes the network at the next launch', async ({
  page,
  phone,
  backOffice,
}) => {
  await openTask(page, taskId);
  await openAccess(page);
  await phone
    .expectDeviceField('savedWifiNetworks')
    .toEqual([{ ssid: wifiSsid, security: 'WPA' }]);
  await phone.killApp();
  await backOffice.updateRow('tasks', taskId, { status: 'completed' });

  await phone.openApp();

  await phone.expectDeviceField('savedWifiNetworks').toEqual([]);
});
