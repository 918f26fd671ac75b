import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/backend/paths';
import { openTask } from '../support/site';
import { test } from './support/fixtures';
import { createOtherTasks, createStartedTask } from './support/sampleTasks';
import { applyVariant, DARK, LIGHT } from './support/variants';

const STRIP_STYLE = `
  body { margin: 0; }
  main { display: flex; gap: 28px; width: max-content; padding: 1px; }
  figure { position: relative; display: flex; margin: 0; }
  figure::after { content: ''; position: absolute; inset: 12px 140px auto; height: 26px; border-radius: 13px; background: #000; }
  img { border-radius: 36px; box-shadow: 0 0 0 1px #95a1b2; }`;

test('README strip', async ({ app, page, phone, backOffice, createTask }) => {
  const images: string[] = [];
  async function capturePhone(variant = LIGHT) {
    await applyVariant(phone, variant);
    const png = await page.screenshot();
    images.push(
      `<figure><img src="data:image/png;base64,${png.toString('base64')}"></figure>`,
    );
  }

  const task = await createStartedTask(createTask, backOffice);
  await backOffice.addTaskPhotos(task, 'after', 2);
  await createOtherTasks(createTask);
  // The "framed" class gives the app a phone's safe areas.
  await page.evaluate(() => document.body.classList.add('framed'));
  await phone.signIn();
  await app.getText('tasks:progress', { current: 1, total: 4 }).waitFor();
  await capturePhone();

  await openTask(page, task.id);
  await app.waitForThumbnails(6);
  await capturePhone();

  await app.pressButton('site:openAccess');
  await app.getText('site:wifi.joined').waitFor();
  await capturePhone();

  await app.pressButton('close');
  await app.pressButton('photos:addPhotos');
  await phone.setDeviceState({ isUploadStalled: true, cameraScene: 'tidy' });
  await app.pressButton('photos:source.camera');
  await app.waitForThumbnails(7);
  await page.getByRole('progressbar', { name: 'Sending' }).waitFor();
  await capturePhone();

  await app.pressButton('back');
  await app.pressButton('checklist:title');
  await app.waitForThumbnails(1);
  await capturePhone(DARK);

  const stripPage = await page.context().newPage();
  await stripPage.setContent(
    `<style>${STRIP_STYLE}</style><main>${images.join('')}</main>`,
  );
  await stripPage.locator('main').screenshot({
    path: path.join(ROOT_DIRECTORY, 'docs/screenshots.png'),
    omitBackground: true,
  });
});
