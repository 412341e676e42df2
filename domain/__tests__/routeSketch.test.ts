import fc from 'fast-check';
import { getDistance } from 'geolib';
import { sketchRoute } from '../routeSketch';

const frame = { width: 400, height: 300, padding: 20 };
const sketchLine = (start, destination) =>
  sketchRoute({ route: [start, destination], start, destination }, frame);
const metresAcross = ({ start, destination, metresPerPixel }) =>
  Math.hypot(start.x - destination.x, start.y - destination.y) * metresPerPixel;

test('north is up and east is right', () => {
  const { start, destination } = sketchLine({ lat: 47, lon: -122 }, { lat: 47.1, lon: -121.9 });
  expect(destination.x).toBeGreaterThan(start.x);
  expect(destination.y).toBeLessThan(start.y);
});

test('the scale holds far from the equator', () => {
  const ends = [
    { lat: 69.6, lon: 18.9 },
    { lat: 69.7, lon: 19.4 },
  ];
  expect(metresAcross(sketchLine(...ends)) / getDistance(...ends)).toBeCloseTo(1, 2);
});

test('a crossing of the antimeridian is a 2 km line that fills the frame', () => {
  const sketch = sketchLine({ lat: -16.8, lon: 179.99 }, { lat: -16.8, lon: -179.99 });
  expect(metresAcross(sketch) / 1000).toBeCloseTo(2.1, 1);
  expect(sketch.route.map(({ x }) => Math.round(x))).toEqual([20, 380]);
});

test('a single place sits in the middle', () => {
  const here = { lat: 47, lon: -122 };
  expect(sketchLine(here, here).start).toEqual({ x: 200, y: 150 });
});

test('a few metres of GPS jitter stay a few pixels', () => {
  const { start, destination } = sketchLine({ lat: 47, lon: -122 }, { lat: 47.00005, lon: -122 });
  expect(start.y - destination.y).toBeLessThan(5);
});

test('any route stays inside the padding', () => {
  const angle = bound => fc.double({ min: -bound, max: bound, noNaN: true });
  const position = fc.record({ lat: angle(90), lon: angle(180) });
  const places = fc.record({ route: fc.array(position), start: position, destination: position });
  fc.assert(
    fc.property(places, anywhere => {
      const { route, start, destination } = sketchRoute(anywhere, frame);
      for (const { x, y } of [...route, start, destination]) {
        expect(Math.abs(x - 200)).toBeLessThan(180.001);
        expect(Math.abs(y - 150)).toBeLessThan(130.001);
      }
    }),
    { seed: 20270612 },
  );
});
