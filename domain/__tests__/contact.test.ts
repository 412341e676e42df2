import { randomUUID } from 'node:crypto';
import { contactRefusal, contactSchema } from '../contact';
import { readInput } from '../fields';

const five = ['Ana', 'Ben', 'Cy', 'Di', 'Ed'].map((name, index) => ({
  id: name,
  name,
  phone: `+1206555015${index}`,
}));
const read = changes =>
  readInput(contactSchema, { id: randomUUID(), name: 'Ana', phone: '+12065550150', ...changes });

test('a fifth contact is accepted', () => {
  expect(contactRefusal(five[4], five.slice(0, 4))).toBeUndefined();
});

test('a sixth contact is refused', () => {
  expect(contactRefusal({ id: 'Flo', phone: '+12065550199' }, five).message).toBe(
    'Maximum 5 contacts',
  );
});

test('one of five can still be edited', () => {
  expect(contactRefusal(five[0], five)).toBeUndefined();
});

test('the same number for two contacts is refused, naming the first', () => {
  const refusal = contactRefusal({ id: 'Ben', phone: five[0].phone }, five);
  expect(refusal).toMatchObject({
    reason: 'contact_duplicate',
    message: 'Ana already has this number.',
  });
});

test.each(['', ' ', null])('an e-mail address of %j means none', email => {
  expect(read({ email }).email).toBeUndefined();
});

test('a name is counted in characters, not in UTF-16 units', () => {
  expect(read({ name: '𠮷'.repeat(60) }).name).toBe('𠮷'.repeat(60));
});

test('a name of 61 characters is refused with the limit', () => {
  expect(() => read({ name: 'a'.repeat(61) })).toThrow('at most 60 characters');
});

test('a name of only invisible marks counts as missing', () => {
  expect(() => read({ name: '\u200b \u202d' })).toThrow('Enter their name.');
});
