import { indexAddressBook } from '../addressBookIndex';

const person = (name, number) => ({ id: name, name, phones: [{ label: 'mobile', number }] });
const book = indexAddressBook([
  person('Zoë O’Neil', '(206) 555-0142'),
  person('élodie Díaz', '+33 6 39 98 12 34'),
  person('Finn', '425.555.0100'),
]);
const namesFor = typed => book.search(typed).map(({ name }) => name);

test('everyone is listed in name order, whatever their case and accents', () => {
  expect(namesFor('')).toEqual(['élodie Díaz', 'Finn', 'Zoë O’Neil']);
});

test.each(['zoe', "o'neil", 'ONEIL zo', '206-555', '(206) 555-0142', '2065550142'])(
  '“%s” finds Zoë',
  typed => {
    expect(namesFor(typed)).toEqual(['Zoë O’Neil']);
  },
);
