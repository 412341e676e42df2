import fc from 'fast-check';
import { SegmentedMessage } from 'sms-segments-calculator';
import { formatPosition } from '../../position';
import { formatDayAndTime } from '../../time';
import { allClearMessage } from '../allClear';
import { foldForSms } from '../gsm';
import { overdueMessage } from '../overdue';
import { planMessage } from '../plan';
import { testMessage } from '../test';
import { anyCharacter, anyTrip, filledWith, latinCharacter, typedWith } from './anyTrip';

const TEXTS = {
  plan: ({ facts, reader }) => planMessage(facts, reader),
  overdue: ({ facts, reader, ...atSending }) => overdueMessage(facts, reader, atSending),
  allClear: ({ facts }) => allClearMessage(facts, { kind: 'still_out', ...facts.plan }),
  test: ({ facts, reader }) => testMessage(facts.boater, reader),
};

const forAll = (trips, check, numRuns = 100) =>
  fc.assert(fc.property(trips, check), { seed: 20270612, numRuns });

function requiredFacts({ boater, craft, plan, zone }) {
  const { type, lengthValue, lengthUnit, ...typed } = craft;
  return [
    boater.fullName,
    boater.phone.slice(-3),
    ...Object.values(typed).filter(Boolean),
    type === 'other' ? 'watercraft' : type.replace('_', ' '),
    `${lengthValue} ${lengthUnit}`,
    plan.start.label,
    plan.destination.label,
    `${plan.peopleAboard} aboard`,
    formatDayAndTime(Date.parse(plan.expectedReturnAt), zone),
  ];
}

describe.each(['plan', 'overdue'])('any %s text', kind => {
  const write = TEXTS[kind];

  test('keeps every required fact, in any script, in its mail copy', () => {
    forAll(anyTrip(typedWith(anyCharacter)), trip => {
      const { body } = write(trip);
      requiredFacts(trip.facts).forEach(fact => expect(body).toContain(fact));
    });
  });

  test('keeps every required fact once folded', () => {
    const closedUp = text => text.replaceAll(' ', '');
    forAll(anyTrip(typedWith(latinCharacter)), trip => {
      const sms = closedUp(write(trip).sms);
      requiredFacts(trip.facts).forEach(fact => expect(sms).toContain(closedUp(foldForSms(fact))));
    });
  });

  test('has the Trip View link alone on its second line', () => {
    forAll(anyTrip(typedWith(anyCharacter)), trip => {
      expect(write(trip).sms.split('\n')[1]).toBe(trip.facts.viewUrl);
    });
  });

  test.each([
    ['any Latin-script input', anyTrip(typedWith(latinCharacter))],
    ...['W', '€', '[', 'œ', '…', 'ﬃ', '½'].map(character => [
      `every field filled with ${character}`,
      anyTrip(filledWith(character), { everyField: true }),
    ]),
  ])('stays within six parts of GSM-7 with %s', (_, trips) => {
    forAll(
      trips,
      trip => {
        const counted = new SegmentedMessage(write(trip).sms);
        expect(counted.encodingName).toBe('GSM-7');
        expect(counted.segmentsCount).toBeLessThanOrEqual(6);
      },
      50,
    );
  });
});

test('any plan text has a map link that ends its line and is not last', () => {
  forAll(anyTrip(typedWith(anyCharacter)), trip => {
    const [, lat, lon] = /maps\.google\.com\/\?q=([-\d.]+),([-\d.]+)\n./.exec(TEXTS.plan(trip).sms);
    expect(Number(lat)).toBeCloseTo(trip.facts.plan.start.lat, 4);
    expect(Number(lon)).toBeCloseTo(trip.facts.plan.start.lon, 4);
  });
});

test('any overdue text gives a position to search from', () => {
  forAll(anyTrip(typedWith(anyCharacter)), trip => {
    expect(TEXTS.overdue(trip).sms).toContain(
      formatPosition(trip.lastPoint ?? trip.facts.plan.start),
    );
  });
});

describe('with line breaks in every field', () => {
  const breaker = fc.constantFrom('\n', '\r', '\r\n', '\v', '\f', '\u0085', '\u2028', '\u2029');
  const trips = anyTrip(() => breaker.map(mark => `Sam${mark}Bcc: someone`), { everyField: true });
  const linesOf = text => text.split(/[\n\r\v\f\u0085\u2028\u2029]/);

  test.each([
    ['plan', 8],
    ['overdue', 9],
    ['allClear', 3],
    ['test', 3],
  ])('the %s text still has its %d lines', (kind, count) => {
    forAll(trips, trip => {
      const { body, sms } = TEXTS[kind](trip);
      expect([linesOf(body).length, linesOf(sms).length]).toEqual([count, count]);
    });
  });

  test.each(Object.keys(TEXTS))('the %s subject is still one line', kind => {
    forAll(trips, trip => {
      expect(linesOf(TEXTS[kind](trip).subject)).toHaveLength(1);
    });
  });
});
