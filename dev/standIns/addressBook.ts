import type { AddressBookEntry } from '../../src/types/systemUi';

const GIVEN =
  'Amara Björn Chloé Dev Elena Finn Grace Hiro Inés Jonah Kai Lena Mateo Noor Owen Priya Quinn Rosa Sam Tala'.split(
    ' ',
  );
const FAMILY = 'Abbott Bauer Chen Díaz Eze Fischer Gill Hansen Ito O’Neil'.split(' ');
const INITIALS = 'ABCDEFGHIJKLMNOPQRSTUVWXY';

/** Invented people on the 555-01xx numbers kept for fiction. Every third has two numbers. */
export function inventAddressBook(size: number): AddressBookEntry[] {
  return Array.from({ length: size }, (_, index) => {
    const family = Math.floor(index / GIVEN.length);
    const initial = INITIALS[Math.floor(family / FAMILY.length) % INITIALS.length];
    const line = `555-01${String(index % 100).padStart(2, '0')}`;
    const mobile = { label: 'mobile', number: `(425) ${line}` };
    return {
      id: String(index),
      name: `${GIVEN[index % GIVEN.length]} ${initial}. ${FAMILY[family % FAMILY.length]}`,
      phones: index % 3 === 0 ? [mobile, { label: 'work', number: `+1 253 ${line}` }] : [mobile],
    };
  });
}
