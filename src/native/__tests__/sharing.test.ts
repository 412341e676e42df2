import Clipboard from '@react-native-clipboard/clipboard';
import { NativeModules, PermissionsAndroid } from 'react-native';
import Share from 'react-native-share';
import { sharing } from '../sharing';
import { isPending, launchIn, runOn } from './fakePhone';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const PHONES = ['+12065550142', '+12065550143'];
const CANCELLED = [false, true, false];
const FAILED = [false, false, true];

/** Only the native half is faked, so the patched library's own JavaScript runs. */
function composerAnswers(answer) {
  NativeModules.SendSMS = { send: jest.fn((_options, callback) => answer && callback(...answer)) };
  return launchIn('active');
}

beforeEach(() => {
  runOn('android');
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
});

test('the composer opens with every number and the text', async () => {
  composerAnswers(CANCELLED);
  await sharing.composeText(PHONES, 'My plan');
  const [options] = NativeModules.SendSMS.send.mock.lastCall;
  expect(options).toMatchObject({ recipients: PHONES, body: 'My plan', successTypes: [] });
});

test("the composer never asks to read the phone's texts", async () => {
  composerAnswers(CANCELLED);
  await sharing.composeText(PHONES, 'My plan');
  expect(PermissionsAndroid.request).not.toHaveBeenCalled();
});

test('a phone that cannot text rejects', async () => {
  composerAnswers(FAILED);
  await expect(sharing.composeText(PHONES, 'My plan')).rejects.toThrow('could not send');
});

test('a composer that never answers is finished by coming back to the app', async () => {
  const moveTo = composerAnswers(undefined);
  const composing = sharing.composeText(PHONES, 'My plan');
  await moveTo('background');
  await moveTo('active');
  expect(await isPending(composing)).toBe(false);
});

test('closing the share sheet is not an error', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
  });
  await expect(sharing.share('Running late')).resolves.toBeUndefined();
});

test('copying puts the text on the clipboard', () => {
  sharing.copy('https://example.com/t/abc');
  expect(Clipboard.setString).toHaveBeenCalledWith('https://example.com/t/abc');
});
