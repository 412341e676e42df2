import type { QueryClient } from '@tanstack/react-query';
import type { Account } from '../../domain/account';
import type { ContactInput, TextState } from '../../domain/contact';
import { LIMITS } from '../../domain/limits';
import type { ProfileInput } from '../../domain/profile';
import { Refusal } from '../../domain/refusal';
import { MINUTE, type Clock } from '../../domain/time';
import type { WatercraftInput } from '../../domain/watercraft/watercraft';
import type { ConditionStore } from '../stores/conditionStore';
import type { Call } from './apiClient';
import { QUERY_KEYS } from './queryCache';
import type { TripSync } from './trips/tripSync';

const ALLOWED_DRIFT = LIMITS.clockDriftMinutes * MINUTE;

export interface AccountService {
  query: { queryKey: readonly string[]; queryFn: () => Promise<Account> };
  /** Rejects while the phone's clock is known to be wrong. */
  checkClock(): Promise<void>;
  saveProfile(profile: ProfileInput): Promise<void>;
  saveWatercraft(craft: WatercraftInput): Promise<void>;
  deleteWatercraft(id: string): Promise<void>;
  saveContact(contact: ContactInput): Promise<void>;
  deleteContact(id: string): Promise<void>;
  sendTestText(contactId: string): Promise<TextState>;
}

interface Dependencies {
  call: Call;
  clock: Clock;
  conditions: ConditionStore;
  queries: QueryClient;
  sync: TripSync;
}

function withItem<Item extends { id: string }>(items: Item[], saved: Item): Item[] {
  return items.some(item => item.id === saved.id)
    ? items.map(item => (item.id === saved.id ? saved : item))
    : [...items, saved];
}

export function createAccountService(dependencies: Dependencies): AccountService {
  const { call, clock, conditions, queries, sync } = dependencies;

  async function fetchAccount(): Promise<Account> {
    const askedAt = clock.now();
    const { openTrip, now, ...account } = await call('getAccount', {});
    const serverNow = Date.parse(now);
    conditions.setState({
      clockWrong: serverNow < askedAt - ALLOWED_DRIFT || serverNow > clock.now() + ALLOWED_DRIFT,
    });
    if (openTrip) void sync.discover(openTrip.id);
    return account;
  }

  const query = { queryKey: QUERY_KEYS.account, queryFn: fetchAccount };

  async function showSaved(changes: (account: Account) => Partial<Account>): Promise<void> {
    // A refresh that began before the save would bring the old values back.
    await queries.cancelQueries(query);
    queries.setQueryData<Account>(query.queryKey, old => old && { ...old, ...changes(old) });
    // An open trip uses today's craft and contacts.
    void sync.run();
  }

  return {
    query,
    async checkClock() {
      if (conditions.getState().clockWrong) await queries.refetchQueries(query);
      if (conditions.getState().clockWrong) throw new Refusal('clock_wrong');
    },
    async saveProfile(input) {
      const profile = await call('saveProfile', input);
      await showSaved(() => ({ profile }));
    },
    async saveWatercraft(input) {
      const craft = await call('saveWatercraft', input);
      await showSaved(({ watercraft }) => ({ watercraft: withItem(watercraft, craft) }));
    },
    async deleteWatercraft(id) {
      await call('deleteWatercraft', { id });
      await showSaved(({ watercraft }) => ({
        watercraft: watercraft.filter(craft => craft.id !== id),
      }));
    },
    async saveContact(input) {
      const contact = await call('saveContact', input);
      await showSaved(({ contacts }) => ({ contacts: withItem(contacts, contact) }));
    },
    async deleteContact(id) {
      await call('deleteContact', { id });
      await showSaved(({ contacts }) => ({
        contacts: contacts.filter(contact => contact.id !== id),
      }));
    },
    async sendTestText(contactId) {
      const { state } = await call('sendTestText', { contactId });
      await showSaved(({ contacts }) => ({
        contacts: contacts.map(contact =>
          contact.id === contactId ? { ...contact, lastText: state } : contact,
        ),
      }));
      return state;
    },
  };
}
