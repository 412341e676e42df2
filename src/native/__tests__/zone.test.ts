import { createPhoneZone } from '../zone';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a name that fits the offset', -420, '6\u202fPM PDT', 'PDT'],
  ['a name that does not fit', -420, '6 PM PST', 'UTC-07:00'],
  ["China's namesake of an American zone", 480, '9 AM CST', 'UTC+08:00'],
  ['a zone with no short name', 330, '6 AM GMT+5:30', 'UTC+05:30'],
  ['half an hour west', -150, '10 PM GMT-2:30', 'UTC-02:30'],
])('the label is true for %s', (_name, offsetMinutes, formatted, label) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-offsetMinutes);
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue({ format: () => formatted });
  expect(createPhoneZone()(Date.UTC(2027, 6, 11, 1))).toEqual({ offsetMinutes, label });
});

test("the offset is that of the instant, not today's", () => {
  const clocksChange = Date.UTC(2027, 2, 14, 10);
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function () {
    return this.getTime() < clocksChange ? 480 : 420;
  });
  const offsets = [clocksChange - 1, clocksChange].map(at => createPhoneZone()(at).offsetMinutes);
  expect(offsets).toEqual([-480, -420]);
});
