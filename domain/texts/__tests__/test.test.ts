import { messages } from './examples';

test('the test text, whole', () => {
  expect(messages.test.sms).toBe(`Test from Sam Rivera, (206) 555-0142. Nothing is wrong.
They added you as an emergency contact in Due Ashore, which texts you if they are late back from the water.
Save this number and let it through Do Not Disturb.`);
});
