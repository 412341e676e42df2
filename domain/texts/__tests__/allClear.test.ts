import { messages } from './examples';

test('the all-clear after arriving, whole', () => {
  expect(messages.arrived.sms).toBe(`Sam Rivera has arrived safely.
Trip ended Sat Jun 12, 6:20 PM PDT.
If you called the coast guard or any rescue service, tell them now.`);
});

test('the all-clear for a cancelled trip, whole', () => {
  expect(messages.cancelled.sms).toBe(`Sam Rivera is safe and did not go out.
Trip cancelled Sat Jun 12, 6:20 PM PDT.
If you called the coast guard or any rescue service, tell them now.`);
});

test('the all-clear under a new plan, whole', () => {
  expect(messages.stillOut.sms).toBe(`Sam Rivera is OK and still on the water.
Now due back Sat Jun 12, 7:30 PM PDT.
If you called the coast guard or any rescue service, tell them now.`);
});

test("the mail copy's subject is enough alone", () => {
  expect(messages.arrived.subject).toBe('Sam Rivera has arrived safely');
});
