import { Alert } from 'react-native';
import { dialogs } from '../dialogs';

const QUESTION = { title: 'End trip?', message: '', confirmLabel: 'End', cancelLabel: 'Not yet' };
const alert = jest.spyOn(Alert, 'alert').mockImplementation();
const press = label => alert.mock.lastCall[2].find(button => button.text === label).onPress();

test.each([
  ['End', true],
  ['Not yet', false],
])('pressing %s answers %s', async (label, expected) => {
  const answer = dialogs.confirm(QUESTION);
  press(label);
  expect(await answer).toBe(expected);
});

test("Android's back button answers no", async () => {
  const answer = dialogs.confirm(QUESTION);
  alert.mock.lastCall[3].onDismiss();
  expect(await answer).toBe(false);
});

test('a message is done once it is acknowledged', async () => {
  const told = dialogs.tell('Not sent', 'Try again.');
  press('OK');
  await expect(told).resolves.toBeUndefined();
});
