import { cleanHullId, isKnownHullIdForm } from '../hullId';

test.each([
  ['abc 12345 m73e', 'ABC12345M73E'],
  ['GB-ABC00042-A3-99', 'GB-ABC00042A399'],
  ['gb abc00042a399', 'GB-ABC00042A399'],
  ['HIN: ABC–12345–K485', 'ABC12345K485'],
  ['HIN ABC12345K485', 'ABC12345K485'],
  ['HIN12345K485', 'HIN12345K485'],
  ['HINCKLEY 1968 042', 'HINCKLEY1968042'],
  ['PYR-2019-0012345', 'PYR20190012345'],
  ['gb-abc0004oa399', 'GB-ABC0004OA399'],
  ['ABCI234OK485', 'ABCI234OK485'],
])('%s is kept as %s', (typed, kept) => {
  expect(cleanHullId(typed)).toBe(kept);
});

test.each(['ABC12345K485', 'ABC123451272', 'ABC12345M73E', 'GB-ABC00042A313'])(
  '%s is a known form',
  hullId => {
    expect(isKnownHullIdForm(hullId)).toBe(true);
  },
);

test.each(['ABC1234OK485', 'ABC123451372', 'ABC12345K48', 'HOMEBUILT7'])(
  '%s earns a hint',
  hullId => {
    expect(isKnownHullIdForm(hullId)).toBe(false);
  },
);
