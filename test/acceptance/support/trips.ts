import { MINUTE, toInstant } from '../../../domain/time';
import { ISLAND, MARINA } from '../../fakes/placeSearch';
import { newBoater } from './boater';
import { newPhone } from './testPhone';

export async function signedIn({ contacts, ...switches } = {}) {
  const boater = await newBoater({ contacts });
  return { boater, phone: await newPhone(switches).signIn(boater) };
}

/** Waits until the phone has sent what it can, and its reminders and tracking have followed. */
export async function settle(phone) {
  await new Promise(setImmediate);
  await phone.user.trips.sync.run();
  await new Promise(setImmediate);
}

export function choicesFor({ boater, phone }, minutes = 60) {
  const expectedReturnAt = toInstant(phone.services.clock.now() + minutes * MINUTE);
  return {
    watercraftId: boater.craft.id,
    start: MARINA,
    destination: ISLAND,
    peopleAboard: 1,
    expectedReturnAt,
  };
}

/** Files a one-hour plan without the screens. */
export async function filePlan({ boater, phone }) {
  const tripId = await phone.user.trips.actions.file(choicesFor({ boater, phone }));
  await settle(phone);
  return phone.user.trips.store.find(tripId).plan;
}

/** A boater who has just filed a one-hour plan, with the signal given. */
export async function onTheWater({ signal = 'good', ...options } = {}) {
  const { boater, phone } = await signedIn(options);
  phone.set({ signal });
  return { boater, phone, plan: await filePlan({ boater, phone }) };
}

export async function findSignal(phone) {
  phone.set({ signal: 'good' });
  await settle(phone);
}

export async function endTrip(phone, plan) {
  await phone.user.trips.actions.end(plan.id, { cancelled: false });
  await settle(phone);
}

export async function extendTrip(phone, plan, minutes) {
  const returnAt = Date.parse(plan.expectedReturnAt) + minutes * MINUTE;
  await phone.user.trips.actions.extend(plan.id, returnAt);
  await settle(phone);
  return toInstant(returnAt);
}

export const noticeTitles = phone => phone.state.getState().showing.map(notice => notice.title);
