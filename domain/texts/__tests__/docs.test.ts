import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { composed, messages, notices } from './examples';

test('the manual shows every text word for word, and no other', () => {
  const manual = readFileSync(join(__dirname, '../../../docs/texts.md'), 'utf8');
  const shown = [...manual.matchAll(/```text\n([^`]+)\n```/g)].map(([, text]) => text);
  const sent = [
    ...Object.values(messages).map(message => message.sms),
    ...Object.values(composed),
    ...Object.values(notices).map(({ title, body }) => `${title}\n${body}`),
  ];
  expect(shown).toEqual(sent);
});
