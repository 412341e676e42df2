import { facts, instantAt, lastPoint, TOKEN } from '../../../../domain/texts/__tests__/sampleTrip';
import { MINUTE, toInstant } from '../../../../domain/time';

/** A wandering route from the start to the sample's last point, with a fix every ten minutes. */
export function routeOf(count) {
  const { start } = facts.plan;
  return Array.from({ length: count }, (_, index) => {
    const fixesLeft = count - 1 - index;
    const toGo = fixesLeft / count;
    return {
      ...lastPoint,
      id: `point-${fixesLeft}`,
      lat: lastPoint.lat + (start.lat - lastPoint.lat) * toGo + 0.002 * Math.sin(fixesLeft * 0.7),
      lon: lastPoint.lon + (start.lon - lastPoint.lon) * toGo + 0.02 * Math.sin(fixesLeft * 0.27),
      recordedAt: toInstant(Date.parse(lastPoint.recordedAt) - fixesLeft * 10 * MINUTE),
    };
  });
}

export const watercraft = {
  ...facts.craft,
  id: facts.plan.watercraftId,
  photoId: 'photo-1',
  features: 'Tandem, with an orange deck bag',
  radios: ['handheld_vhf'],
  callSign: 'WDA1234',
  mmsi: '338123456',
  beaconId: '2DCE84C3A2FFBFF',
  safetyGear: ['life_jackets', 'flares', 'whistle'],
  vehicle: 'Green Subaru Outback',
  vehiclePlate: 'BXK 4821',
};

export function sharedTrip(changes = {}, points = routeOf(24)) {
  return {
    boater: { ...facts.boater, units: 'metric' },
    zone: facts.zone,
    points,
    trip: {
      ...facts.plan,
      notes: 'Crossing at Alki Point.\nWe will wait ashore if the wind gets up.',
      status: 'active',
      submittedAt: instantAt('13:15'),
      createdAt: instantAt('13:15'),
      alertAt: instantAt('18:00'),
      lastPoint: points.at(-1),
      shareToken: TOKEN,
      viewUrl: facts.viewUrl,
      watercraft,
      texts: [],
      ...changes,
    },
  };
}
