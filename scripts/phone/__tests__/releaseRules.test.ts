import { releaseProblems } from '../releaseRules';

const SOUND = { sources: ['index.js', 'node_modules/a/dev/b.js'], bytecodeBytes: 5_000_000 };

test('product code and libraries may ship', () => {
  expect(releaseProblems(SOUND)).toEqual([]);
});

test.each(['dev/addresses.ts', 'test/fakes/clock.ts', 'src/native/__tests__/fakePhone.ts'])(
  '%s may not ship',
  path => {
    expect(releaseProblems({ ...SOUND, sources: [path] })).toEqual([`It holds ${path}.`]);
  },
);

test('bytecode over 5 MB may not ship', () => {
  const problems = releaseProblems({ ...SOUND, bytecodeBytes: 5_000_001 });
  expect(problems).toEqual(['Its bytecode is over 5.00 MB.']);
});
