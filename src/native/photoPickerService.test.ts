import {
  describeEachPlatform,
  describePlatform,
} from '../../tests/native/platforms';
import { pickerState } from '../../tests/native/imagePickerMock';
import { permissionState } from '../../tests/native/permissionsMock';
import { createPhotoPickerService } from './photoPickerService';

const picker = createPhotoPickerService();

describeEachPlatform(() => {
  it("returns the camera's file", async () => {
    expect(await picker.pickPhotos('camera', 30)).toEqual({
      status: 'picked',
      uris: ['file:///cache/picked.jpg'],
    });
  });

  it('returns at most maxCount photos when the gallery ignores the limit', async () => {
    pickerState.response = {
      assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }],
    };
    expect(await picker.pickPhotos('gallery', 2)).toEqual({
      status: 'picked',
      uris: ['a', 'b'],
    });
    expect(pickerState.launches).toMatchObject([
      { source: 'gallery', selectionLimit: 2 },
    ]);
  });

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'camera_unavailable' }, 'camera_unavailable'],
    [{ errorCode: 'permission' }, 'permission_denied'],
    [{ errorCode: 'others' }, 'failed'],
    [{ assets: [] }, 'failed'],
  ])('converts %j to %s', async (response, status) => {
    pickerState.response = response;
    expect(await picker.pickPhotos('camera', 1)).toEqual({ status });
  });

  it('opens one picker for a double tap', async () => {
    const results = await Promise.all([
      picker.pickPhotos('camera', 1),
      picker.pickPhotos('camera', 1),
    ]);
    expect(results.map(result => result.status)).toEqual([
      'picked',
      'cancelled',
    ]);
    expect(pickerState.launches).toHaveLength(1);
  });

  it('opens the gallery without a permission', async () => {
    permissionState.answer = 'blocked';
    expect(await picker.pickPhotos('gallery', 1)).toMatchObject({
      status: 'picked',
    });
  });
});

describePlatform('android', () => {
  it('opens the camera without a permission', async () => {
    permissionState.answer = 'blocked';
    expect(await picker.pickPhotos('camera', 1)).toMatchObject({
      status: 'picked',
    });
  });
});

describePlatform('ios', () => {
  it('does not open the camera without permission', async () => {
    permissionState.answer = 'blocked';
    expect(await picker.pickPhotos('camera', 1)).toEqual({
      status: 'permission_denied',
    });
    expect(pickerState.launches).toEqual([]);
  });
});
