import { readInput } from '../fields';
import { codeAnswerSchema, codeRequestSchema } from '../signIn';

const readEmail = email => readInput(codeRequestSchema, { email }).email;
const readCode = code => readInput(codeAnswerSchema, { email: 'sam@example.com', code }).code;

test.each(['Sam@Example.COM ', '\u200esam@example.com\n', '\u00a0sam@example.com'])(
  '%j is the account sam@example.com',
  typed => {
    expect(readEmail(typed)).toBe('sam@example.com');
  },
);

test.each([
  'sam',
  'sam@example',
  'sam@example,com',
  'sam..r@example.com',
  'sam.@example.com',
  'sam@example.com, jo@example.com',
  'sam@example.com\nBcc: jo@example.com',
])('%j is refused as an address', typed => {
  expect(() => readEmail(typed)).toThrow('like name@example.com');
});

test.each(['012 345', '012-345', ' 012345\n', '０１２３４５'])('%j is the code 012345', typed => {
  expect(readCode(typed)).toBe('012345');
});

test.each(['', '12345', '1234567', 'O12345'])('%j is refused as a code', typed => {
  expect(() => readCode(typed)).toThrow('6-digit code');
});
