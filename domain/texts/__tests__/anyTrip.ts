import fc from 'fast-check';
import { zoneNamed } from '../../../functions/src/trips/zone';
import { LIMITS } from '../../limits';
import { DAY, toInstant } from '../../time';
import { cleanLine } from '../../typedText';
import { CRAFT_FIELD_LENGTHS } from '../../watercraft/schema';
import { WATERCRAFT_TYPES } from '../../watercraft/watercraft';
import { at, TOKEN } from './sampleTrip';

const between = (min, max) => fc.integer({ min, max }).map(code => String.fromCodePoint(code));

export const latinCharacter = fc.oneof(
  between(0x20, 0x7e),
  between(0xa0, 0x24f),
  between(0x1e00, 0x1eff),
  between(0x2010, 0x2027),
  fc.constantFrom('€', 'ﬃ', '™', '🦦', '⛵'),
);

export const anyCharacter = fc.oneof(
  latinCharacter,
  between(0x410, 0x44f),
  between(0x4e00, 0x4eff),
);

/** Fields as the schemas let them through. */
export const typedWith = unit => maxLength =>
  fc.string({ unit, minLength: 1, maxLength, size: 'max' }).map(cleanLine).filter(Boolean);

export const filledWith = character => length => fc.constant(character.repeat(length));

const phone = fc.constantFrom('+12065550142', '+447400123456', '+4915123456789', '+6281234567890');
const angle = bound => fc.double({ min: -bound, max: bound, noNaN: true });
const instant = fc.integer({ min: at('12:00') - 7 * DAY, max: at('12:00') }).map(toInstant);

// A project id has at most 30 characters.
const LONGEST_LINK = `https://${'a'.repeat(30)}.firebaseapp.com/t/${TOKEN}`;
const longestZone = () => ({ offsetMinutes: 765, label: 'UTC+12:45' });

/** Any trip and reader, with `field(limit)` making each piece of text that a user types. */
export function anyTrip(field, { everyField = false } = {}) {
  const optional = value => (everyField ? value : fc.option(value, { nil: undefined }));
  const name = field(LIMITS.nameLength);
  const place = fc.record({ label: name, lat: angle(90), lon: angle(180) });
  const point = fc.record({
    lat: angle(90),
    lon: angle(180),
    accuracyM: fc.integer({ min: 1, max: 100_000 }),
    recordedAt: instant,
  });

  return fc.record({
    facts: fc.record({
      boater: fc.record({ fullName: name, phone }),
      craft: fc.record({
        type: fc.constantFrom(...WATERCRAFT_TYPES),
        name,
        lengthValue: fc.integer({ min: 1, max: 33_000 }).map(hundredths => hundredths / 100),
        lengthUnit: fc.constantFrom('ft', 'm'),
        hullColour: field(CRAFT_FIELD_LENGTHS.colour),
        trimColour: optional(field(CRAFT_FIELD_LENGTHS.colour - 1).map(colour => `${colour}x`)),
        hullId: optional(field(CRAFT_FIELD_LENGTHS.hullId)),
        registration: optional(field(CRAFT_FIELD_LENGTHS.registration)),
        make: optional(field(CRAFT_FIELD_LENGTHS.make)),
        model: optional(field(CRAFT_FIELD_LENGTHS.model)),
      }),
      plan: fc
        .record({
          start: place,
          destination: place,
          expectedReturnAt: instant,
          peopleAboard: fc.integer({ min: 1, max: LIMITS.peopleAboard }),
        })
        .filter(({ start, destination }) => start.lat !== destination.lat),
      viewUrl: fc.constant(LONGEST_LINK),
      zone: fc.constantFrom(
        zoneNamed('America/Los_Angeles'),
        zoneNamed('Pacific/Auckland'),
        longestZone,
      ),
    }),
    reader: phone,
    lastPoint: fc.option(point, { nil: undefined, freq: 2 }),
    now: fc.constant(at('12:30')),
  });
}
