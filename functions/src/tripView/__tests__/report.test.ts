import { at, facts, instantAt, lastPoint } from '../../../../domain/texts/__tests__/sampleTrip';
import { reportFacts, reportMailLink } from '../report';
import { viewAt } from '../view';
import { sharedTrip } from './sharedTrip';

const reportOn = (shared, now = at('18:00')) =>
  Object.fromEntries(reportFacts(viewAt(now, shared)).map(({ label, lines }) => [label, lines]));

test('the report, whole and in the order in which rescue services ask', () => {
  expect(Object.entries(reportOn(sharedTrip()))).toEqual([
    [
      'Overdue',
      ['Sam Rivera is 30 min late', 'Due back Sat Jun 12, 5:30 PM PDT', 'Mobile +1 206 555 0142'],
    ],
    [
      'Last position',
      ['47 32.310N 122 29.580W', '47 degrees 32.31 minutes north, 122 degrees 29.58 minutes west'],
    ],
    [
      'Recorded',
      [
        '48 min ago',
        'Sat Jun 12, 5:12 PM PDT',
        'Sun Jun 13, 12:12 AM UTC',
        'Accurate to 8 m',
        'Phone battery 34%',
      ],
    ],
    ['People aboard', ['2']],
    [
      'Boat',
      [
        '17 ft yellow kayak with black trim, "Otter"',
        'Hull ID ABC12345D404, reg WN 1234 AB',
        'Length 17 ft (5.2 m)',
        'Stands out: Tandem, with an orange deck bag',
      ],
    ],
    ['From', ['Shilshole Bay', '47 40.830N 122 24.420W', 'Plan filed Sat Jun 12, 1:15 PM PDT']],
    ['Bound for', ['Blake Island', '47 32.550N 122 29.004W']],
    ['Notes', ['Crossing at Alki Point.', 'We will wait ashore if the wind gets up.']],
    ['Vehicle at the launch', ['Green Subaru Outback', 'Plate BXK 4821']],
    [
      'Radio and beacon',
      ['Handheld VHF', 'Call sign WDA1234', 'MMSI 338123456', 'Beacon ID 2DCE84C3A2FFBFF'],
    ],
    ['Safety gear', ['Life jackets', 'Flares', 'Whistle or horn']],
  ]);
});

test('what the boater left empty has no label', () => {
  const watercraft = { ...facts.craft, radios: [], safetyGear: [] };
  expect(Object.keys(reportOn(sharedTrip({ watercraft, notes: undefined }))).at(-1)).toBe(
    'Bound for',
  );
});

test('a position that arrived ahead of the rest of the route is the last one', () => {
  const ahead = { ...lastPoint, lat: 47.5, recordedAt: instantAt('17:50') };
  expect(reportOn(sharedTrip({ lastPoint: ahead }))['Last position'][0]).toBe(
    '47 30.000N 122 29.580W',
  );
});

test('a 10:00 fix seen at 14:00 is four hours old', () => {
  const shared = sharedTrip({}, [{ ...lastPoint, recordedAt: instantAt('10:00') }]);
  expect(reportOn(shared, at('14:00')).Recorded.slice(0, 2)).toEqual([
    '4 h ago',
    'Sat Jun 12, 10:00 AM PDT',
  ]);
});

test('a fix good to 3,000 m is marked approximate', () => {
  const shared = sharedTrip({}, [{ ...lastPoint, accuracyM: 3000, batteryPct: undefined }]);
  expect(reportOn(shared).Recorded).toContain('Approximate, within 3 km');
});

test('a flat battery is reported, not left out', () => {
  const shared = sharedTrip({}, [{ ...lastPoint, batteryPct: 0 }]);
  expect(reportOn(shared).Recorded).toContain('Phone battery 0%');
});

test('a pin that is labelled with its position is read out once', () => {
  const destination = { ...facts.plan.destination, label: '47 32.550N 122 29.004W' };
  expect(reportOn(sharedTrip({ destination }))['Bound for']).toEqual([destination.label]);
});

test('with no position the report says so', () => {
  expect(reportOn(sharedTrip({}, []))['Last position']).toEqual(['No position received']);
});

test("the e-mail carries the boater's words as typed, and they cannot add a recipient", () => {
  const notes = '1+1 &bcc=someone@example.com #2 100%';
  const fields = reportMailLink(viewAt(at('18:00'), sharedTrip({ notes }))).split('&');
  expect(fields.map(decodeURIComponent)).toEqual([
    'mailto:?subject=Overdue boater: Sam Rivera',
    expect.stringContaining(`Notes:\r\n${notes}\r\n`),
  ]);
});
