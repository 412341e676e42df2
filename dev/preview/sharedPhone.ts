import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { NEW_PHONE } from '../standIns/simulatedPhone';

/** The panel and the app's frame each hold a copy, kept in step through localStorage. */
export const phone = createStore(persist(() => NEW_PHONE, { name: 'simulated-phone' }));

window.addEventListener('storage', ({ key }) => {
  if (key === phone.persist.getOptions().name) void phone.persist.rehydrate();
});
