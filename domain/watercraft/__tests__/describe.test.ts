import { describeWatercraft } from '../describe';

const board = {
  type: 'paddleboard',
  name: 'Red',
  lengthValue: 3.2,
  lengthUnit: 'm',
  hullColour: 'red',
};

test('with everything filled in, the look comes first and the numbers second', () => {
  const whaler = {
    type: 'powerboat',
    name: 'Second Wind',
    lengthValue: 22,
    lengthUnit: 'ft',
    hullColour: 'white',
    trimColour: 'navy',
    make: 'Boston Whaler',
    model: 'Dauntless',
    hullId: 'BWC12345K485',
    registration: 'FL 1234 AB',
  };
  expect(describeWatercraft(whaler)).toEqual([
    '22 ft white Boston Whaler Dauntless powerboat with navy trim, "Second Wind"',
    'Hull ID BWC12345K485, reg FL 1234 AB',
  ]);
});

test('empty fields leave no stray comma or label', () => {
  expect(describeWatercraft(board)).toEqual(['3.2 m red paddleboard, "Red"']);
});

test('trim in the colour of the hull goes unsaid', () => {
  expect(describeWatercraft({ ...board, trimColour: 'red' })).toEqual(describeWatercraft(board));
});

test('the type "other" is a watercraft', () => {
  expect(describeWatercraft({ ...board, type: 'other' })).toEqual(['3.2 m red watercraft, "Red"']);
});

test.each([
  [{ hullId: 'ABC12345K485' }, 'Hull ID ABC12345K485'],
  [{ registration: 'FL 1234 AB' }, 'Reg FL 1234 AB'],
])('%j alone reads %s', (number, line) => {
  expect(describeWatercraft({ ...board, ...number })[1]).toBe(line);
});
