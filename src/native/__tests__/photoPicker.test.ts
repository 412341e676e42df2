import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from '../photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

test.each([
  [{ assets: [{ base64: 'AQID' }] }, { outcome: 'picked', base64: 'AQID' }],
  [{ didCancel: true }, { outcome: 'cancelled' }],
  [{ errorCode: 'permission' }, { outcome: 'denied' }],
  [{ errorCode: 'camera_unavailable' }, { outcome: 'unavailable' }],
  [{ assets: [{}] }, { outcome: 'unavailable' }],
])("the camera's answer %j gives %j", async (answer, expected) => {
  launchCamera.mockResolvedValue(answer);
  expect(await photoPicker.pick('camera')).toEqual(expected);
});

test('a photo from the library is shrunk and encoded again', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  await photoPicker.pick('library');
  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({ maxWidth: 1280, quality: 0.8 });
});
