import { SegmentedMessage } from 'sms-segments-calculator';
import { foldForSms } from '../gsm';

test.each([
  [
    'accents that GSM-7 has stay',
    'José Müller, Åland, Søren, Straße',
    'José Müller, Åland, Søren, Straße',
  ],
  ['accents that it lacks go', 'Seán Dvořák, François, Nguyễn', 'Sean Dvorak, Francois, Nguyen'],
  ['an accent typed as its own mark joins its letter', 'Jose\u0301', 'José'],
  ['letters with strokes become plain', 'Łódź, Đorđe, Işık', 'Lodz, Dorde, Isik'],
  ['letters of their own take the nearest one', 'Əli Məmmədov, Ŋɔɔmi', 'Eli Memmedov, Noomi'],
  ['ligatures are spelled out', 'Cœur', 'Coeur'],
  ['curly quotes become straight', '“Sam’s”', `"Sam's"`],
  ['the okina becomes an apostrophe', 'Hōkūleʻa', "Hokule'a"],
  ['dashes and ellipses become plain', 'North – South…', 'North - South...'],
  ['a narrow space becomes a space', '5:30\u202fPM', '5:30 PM'],
  ['a degree sign keeps its numbers apart', '47°32′N 122° 29′W', "47 32'N 122 29'W"],
  ['a fraction stays apart from its number', 'Mile 3½', 'Mile 3 1/2'],
  ['brackets and the euro sign stay', '[Dock 5] €', '[Dock 5] €'],
  ['an emoji leaves no gap inside quotes', '"🦦 Otter 🦦"', '"Otter"'],
  ['joined emoji and flags go whole', 'Sam 👨‍👩‍👧 🇳🇿 👍🏽 Rivera ❤️, hi', 'Sam Rivera, hi'],
  ['Cyrillic stays as written', 'Андрей Ёлкин', 'Андрей Ёлкин'],
  ['Japanese keeps its marks', 'シーガル・丸', 'シーガル・丸'],
  ['Persian keeps its joiners', 'علی\u200cرضا', 'علی\u200cرضا'],
  ['Hindi keeps its vowels', 'प्रिया', 'प्रिया'],
])('%s', (_, typed, folded) => {
  expect(foldForSms(typed)).toBe(folded);
});

test('every Latin letter, symbol and mark folds into GSM-7', () => {
  const characters = Array.from({ length: 0x20000 }, (_, code) =>
    String.fromCodePoint(code),
  ).filter(character => /[\p{sc=Latin}\p{sc=Common}\p{sc=Inherited}]/u.test(character));
  const produced = new Set(characters.map(foldForSms).join(''));
  expect(new SegmentedMessage([...produced].join('')).getNonGsmCharacters()).toEqual([]);
});

test.each([
  ['[', '('],
  ['œ', 'o'],
])('in a text that would pass six parts, %s takes one place as %s', (wide, narrow) => {
  expect(foldForSms(wide.repeat(500))).toBe(narrow.repeat(500));
});
