import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SIGNALS } from '../../standIns/simulatedPhone';
import { phone } from '../sharedPhone';
import { Choice } from './Choice';

const SWITCHES = [
  ['gps', 'GPS fix'],
  ['bluetooth', 'Bluetooth on'],
  ['lightPowered', 'Signal light powered'],
] as const;

function resetPhone(): void {
  localStorage.clear();
  location.reload();
}

export function PhoneControls(): ReactNode {
  const state = useStore(phone);
  return (
    <section>
      <h2>Phone</h2>
      <Choice
        label="Signal"
        value={state.signal}
        options={SIGNALS}
        onChange={signal => phone.setState({ signal })}
      />
      <Choice
        label="Battery %"
        value={state.batteryPct}
        options={[80, 15]}
        onChange={batteryPct => phone.setState({ batteryPct })}
      />
      {Object.entries(state.permissions).map(([kind, value]) => (
        <Choice
          key={kind}
          label={`Permission: ${kind}`}
          value={value}
          options={['askable', 'granted', 'limited', 'blocked']}
          onChange={chosen =>
            phone.setState({ permissions: { ...state.permissions, [kind]: chosen } })
          }
        />
      ))}
      {SWITCHES.map(([name, label]) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={state[name]}
            onChange={({ target }) => phone.setState({ [name]: target.checked })}
          />
        </label>
      ))}
      <label>
        Signal light
        <output className={state.lightLevel > 0 ? 'lamp flashing' : 'lamp'} />
      </label>
      <p>
        <button onClick={() => frames[0].location.reload()}>Restart the app</button>
        <button onClick={resetPhone}>Reset the phone</button>
      </p>
    </section>
  );
}
