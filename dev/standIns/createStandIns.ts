import pLimit from 'p-limit';
import { v4 as uuid } from 'uuid';
import { shallow } from 'zustand/vanilla/shallow';
import type { Clock, Zone } from '../../domain/time';
import type { Adapters } from '../../src/types/adapters';
import type { Permissions } from '../../src/types/permissions';
import type { Sharing } from '../../src/types/systemUi';
import { inventAddressBook } from './addressBook';
import { standInBoat } from './boat';
import { standInDialogs, type StandInDialogs } from './dialogs';
import { standInLight } from './light';
import { standInNotifier, type StandInNotifier } from './notifications';
import { standInHttp, standInNetwork } from './signal';
import type { PhoneState, SimulatedPhone } from './simulatedPhone';

/** The adapters that the browser preview and the tests share. Each adds the rest. */
export interface StandIns extends Omit<
  Adapters,
  'audio' | 'auth' | 'photoPicker' | 'placeSearch' | 'siteUrl' | 'storage'
> {
  dialogs: StandInDialogs;
  notifier: StandInNotifier;
  /** Lets GPS and notifications catch up with the clock. */
  tick(): Promise<void>;
}

interface Options {
  phone: SimulatedPhone;
  serverClock: Clock;
  functionsUrl: string;
  timeZone: string;
  zone: Zone;
}

function standInPermissions(phone: SimulatedPhone): Permissions {
  const check: Permissions['check'] = async kind => phone.getState().permissions[kind];
  const grant: Permissions['openSettings'] = async kind =>
    phone.setState(({ permissions }) => ({ permissions: { ...permissions, [kind]: 'granted' } }));
  return {
    check,
    openSettings: grant,
    async request(kind) {
      if ((await check(kind)) === 'askable') await grant(kind);
      return check(kind);
    },
  };
}

function standInSharing(phone: SimulatedPhone): Sharing {
  const handOn = async (item: PhoneState['handedOn'][number]): Promise<void> =>
    phone.setState(({ handedOn }) => ({ handedOn: [...handedOn, item] }));
  return {
    share: body => handOn({ by: 'share sheet', body }),
    copy: body => void handOn({ by: 'clipboard', body }),
    composeText: (to, body) => handOn({ by: 'SMS composer', to, body }),
    openUrl: body => handOn({ by: 'link', body }),
  };
}

export function createStandIns({
  phone,
  serverClock,
  functionsUrl,
  timeZone,
  zone,
}: Options): StandIns {
  const { sail, ...boat } = standInBoat(phone, serverClock);
  const notifier = standInNotifier(phone, boat.clock);
  const inTurn = pLimit(1);

  return {
    ...boat,
    notifier,
    http: standInHttp(phone, functionsUrl),
    network: standInNetwork(phone),
    permissions: standInPermissions(phone),
    sharing: standInSharing(phone),
    bluetooth: standInLight(phone),
    dialogs: standInDialogs(),
    addressBook: { list: async () => inventAddressBook(5000) },
    haptics: { picked() {}, succeeded() {}, failed() {} },
    device: {
      zone,
      timeZone: () => timeZone,
      region: () => 'US',
      newId: () => uuid(),
      batteryPct: async () => phone.getState().batteryPct,
      // On a phone, changing a permission means leaving the app and coming back.
      onForeground: listener =>
        phone.subscribe((now, before) => {
          if (!shallow(now.permissions, before.permissions)) listener();
        }),
    },
    tick: () => inTurn(() => notifier.showDue().then(sail)),
  };
}
