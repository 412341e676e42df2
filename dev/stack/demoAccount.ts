import { randomUUID } from 'node:crypto';
import { DEMO_EMAIL } from '../addresses';
import type { Call } from './client';

/** All that New Plan needs. The numbers are in the range that is kept for fiction. */
export async function fillDemoAccount(call: Call): Promise<void> {
  await call('saveProfile', {
    fullName: 'Maya Lindqvist',
    address: '12 Harbour Lane, Seattle, WA',
    phone: '+12065550100',
    email: DEMO_EMAIL,
    units: 'imperial',
  });
  await call('saveWatercraft', {
    id: randomUUID(),
    type: 'kayak',
    name: 'Otter',
    lengthValue: 17,
    lengthUnit: 'ft',
    hullColour: 'yellow',
    trimColour: 'black',
    hullId: 'ABC12345D404',
    registration: 'WN 1234 AB',
    radios: ['handheld_vhf'],
    safetyGear: ['life_jackets', 'whistle', 'immersion_wear'],
  });
  await call('saveContact', {
    id: randomUUID(),
    name: 'Sam Okafor',
    phone: '+12065550142',
    email: 'sam@example.com',
  });
  await call('saveContact', { id: randomUUID(), name: 'Priya Nair', phone: '+12065550177' });
}
