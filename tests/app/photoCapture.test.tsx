import { act, screen } from '@testing-library/react-native';
import * as uploadIndicator from '../../src/components/photos/UploadIndicator';
import { pressButton } from '../support/interactions';
import {
  confirmDialog,
  getSectionButton,
  refuseUploads,
  renderPhotoScreen,
  renderTaskDetail,
  setNetwork,
  takePhoto,
  UPLOAD_ROUTE,
} from '../support/photoScreens';
import { renderApp } from '../support/renderApp';
import { createTask } from '../support/taskFactory';
import {
  advanceTime,
  createPhoto,
  openTab,
  openTask,
} from '../support/taskScreens';

function createPhotos(kind, photoCount) {
  return Array.from({ length: photoCount }, () => createPhoto(kind));
}

function createFailingPicker(status) {
  return {
    services: { photoPicker: { pickPhotos: async () => ({ status }) } },
  };
}

afterEach(() => jest.restoreAllMocks());

describe('the Photos card', () => {
  it('counts the photos that do not fit its strip', async () => {
    await renderTaskDetail({ photos: createPhotos('before', 7) });

    await pressButton('4 more photos');

    expect(
      screen.getByRole('heading', { name: 'Before · 4 of 7' }),
    ).toBeOnTheScreen();
  });

  it('offers no capture before the task is accepted', async () => {
    await renderTaskDetail({ status: 'assigned' });

    expect(
      screen.getByText('Accept the task to add photos.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
  });
});

describe('capture', () => {
  it('uploads a photo with the kind of its section', async () => {
    const app = await renderPhotoScreen();

    await takePhoto('after');

    expect(
      await screen.findByLabelText('After photo 1, Sent'),
    ).toBeOnTheScreen();
    expect(app.server.tasks[0].photos).toMatchObject([{ kind: 'after' }]);
  });

  it('shows a photo taken offline as waiting', async () => {
    const app = await renderPhotoScreen();
    await setNetwork(app, 'airplane');

    await takePhoto();

    expect(screen.getByLabelText('Before photo 1, Waiting')).toBeOnTheScreen();
  });

  it('counts an unsent photo toward the limit', async () => {
    const app = await renderPhotoScreen({ photos: createPhotos('before', 29) });
    await setNetwork(app, 'airplane');

    await takePhoto();

    expect(screen.getByText(/The limit is 30 photos/)).toBeOnTheScreen();
    expect(getSectionButton('before', 'Take photo')).toBeDisabled();
    expect(getSectionButton('after', 'Take photo')).toBeEnabled();
  });

  it.each([
    ['camera_unavailable', /The camera isn't available/],
    ['failed', /The camera didn't return a photo/],
    ['permission_denied', /Allow the camera/],
  ])('explains the picker result %s', async (status, expectedText) => {
    await renderPhotoScreen({}, createFailingPicker(status));

    await takePhoto();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("opens the phone's settings for a denied camera", async () => {
    const app = await renderPhotoScreen(
      {},
      createFailingPicker('permission_denied'),
    );
    await takePhoto();

    await pressButton('Settings');

    expect(app.device.getState().openedLinks).toEqual([
      { target: 'app_settings' },
    ]);
  });

  it('is read-only after completion', async () => {
    await renderApp({
      tasks: [
        createTask({ status: 'completed', photos: [createPhoto('before')] }),
      ],
    });
    await openTab(/Done/);
    await openTask();

    await pressButton('View all');

    expect(screen.getByText(/photos can't be changed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  });
});

describe('upload state', () => {
  it("re-renders one of 60 thumbnails for an upload's progress", async () => {
    let reportProgress;
    const uploads = {
      uploadFile({ onProgress }) {
        reportProgress = onProgress;
        return new Promise(() => {});
      },
    };
    const renderIndicator = jest.spyOn(uploadIndicator, 'UploadIndicator');
    await renderPhotoScreen(
      { photos: [...createPhotos('before', 30), ...createPhotos('after', 29)] },
      { services: { uploads } },
    );
    await takePhoto('after');
    renderIndicator.mockClear();

    await act(async () => reportProgress(0.64));

    expect(screen.getByText('64%')).toBeOnTheScreen();
    expect(renderIndicator).toHaveBeenCalledTimes(1);
  });

  it('gives the reason for a refused photo', async () => {
    refuseUploads(await renderPhotoScreen());

    await takePhoto();

    expect(await screen.findByText(/The photo is damaged/)).toBeOnTheScreen();
  });

  it.each(['Retry', 'Before photo 1, Failed · Retry'])(
    'sends a refused photo again with "%s"',
    async buttonName => {
      const app = await renderPhotoScreen();
      refuseUploads(app);
      await takePhoto();

      await pressButton(new RegExp(`^${buttonName}$`));

      expect(app.server.getRequests(UPLOAD_ROUTE)).toHaveLength(2);
    },
  );

  it('deletes a refused photo only after confirmation', async () => {
    refuseUploads(await renderPhotoScreen());
    await takePhoto();

    await pressButton('Delete');
    expect(screen.getByLabelText(/^Before photo 1/)).toBeOnTheScreen();
    await confirmDialog('Delete');

    expect(screen.queryByLabelText(/^Before photo 1/)).toBeNull();
  });

  it('repeats a failed download when the phone is back online', async () => {
    const app = await renderApp({
      tasks: [
        createTask({ status: 'in_progress', photos: [createPhoto('before')] }),
      ],
    });
    jest
      .spyOn(app.services.photoFiles, 'downloadFile')
      .mockRejectedValueOnce(new Error('no connection'));
    await setNetwork(app, 'airplane');
    await openTask();
    await screen.findByLabelText("Photo couldn't be loaded");
    await advanceTime(1_000);

    await setNetwork(app, 'online');

    expect(
      await screen.findByTestId('photo-image', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});
