import * as ImagePicker from 'expo-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('./imageEncoding', () => ({
  encodePhoto: async (uri: string) => ({ uri: `${uri}.jpg`, thumbnailUri: `${uri}.small.jpg` }),
}));

const picker = jest.mocked(ImagePicker);

function createResult(...uris: string[]): ImagePicker.ImagePickerSuccessResult {
  return { canceled: false, assets: uris.map((uri) => ({ uri, width: 0, height: 0 })) };
}

function setCameraPermission(granted: boolean, canAskAgain = true) {
  picker.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
    canAskAgain,
  } as ImagePicker.CameraPermissionResponse);
}

test('returns the encoded photo of the camera', async () => {
  setCameraPermission(true);
  picker.launchCameraAsync.mockResolvedValue(createResult('a'));

  expect(await imagePicker.takePhoto()).toEqual({
    status: 'picked',
    images: [{ uri: 'a.jpg', thumbnailUri: 'a.small.jpg' }],
  });
});

test('reports a denied camera permission', async () => {
  setCameraPermission(false, false);

  expect(await imagePicker.takePhoto()).toEqual({ status: 'denied', canAskAgain: false });
});

test('reports a denied storage permission on Android 9 as denied', async () => {
  setCameraPermission(true);
  picker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error('User rejected permissions'), {
      code: 'ERR_USER_REJECTED_PERMISSIONS',
    }),
  );

  expect(await imagePicker.takePhoto()).toEqual({ status: 'denied', canAskAgain: false });
});

test('reports a cancelled gallery', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickPhotos(5)).toEqual({ status: 'cancelled' });
});

test('keeps at most maxCount photos', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(createResult('a', 'b', 'c'));

  expect(await imagePicker.pickPhotos(2)).toMatchObject({
    images: [{ uri: 'a.jpg' }, { uri: 'b.jpg' }],
  });
});

test('recovers a photo taken while the activity was destroyed', async () => {
  picker.getPendingResultAsync.mockResolvedValue(createResult('a'));

  expect(await imagePicker.getPendingImages()).toMatchObject([{ uri: 'a.jpg' }]);
});

test.each([null, { code: 'ERR_FAILED', message: 'Failed' }])(
  'has no pending images when the pending result is %j',
  async (result) => {
    picker.getPendingResultAsync.mockResolvedValue(result);

    expect(await imagePicker.getPendingImages()).toEqual([]);
  },
);
