import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../../App';
import { standInMaps } from '../../../dev/standIns/maps';
import { SystemOverlay } from '../../../dev/standIns/SystemOverlay';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

configure({ asyncUtilTimeout: 30_000 });

// Real answers arrive when they will, so these tests wait for what they expect instead of using act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

const listenForBack = jest.spyOn(BackHandler, 'addEventListener');

const DateTimePicker = ({ onChange }) => <View aria-label="Date and time" onChange={onChange} />;

export function showApp({ services, standIns, state }, views = {}) {
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App services={services} views={{ ...standInMaps(state), DateTimePicker, ...views }} />
      <SystemOverlay phone={state} standIns={standIns} />
    </SafeAreaProvider>,
  );
}

export async function tap(...names) {
  for (const name of names) {
    fireEvent.press(
      await screen.findByRole(/button|radio|checkbox/, { name, busy: false, disabled: false }),
    );
  }
}

export async function fillIn(answers) {
  for (const [label, text] of Object.entries(answers)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
    fireEvent(screen.getByLabelText(label), 'blur');
  }
}

export async function pickTime(at) {
  fireEvent(await screen.findByLabelText('Date and time'), 'change', at);
}

export const openTab = name => tap(new RegExp(`^${name}, tab`));

/** Waits for the text to appear. */
export const shown = text => screen.findByText(text);

/** Presses Android's back button. */
export function goBack() {
  const [, onPress] = listenForBack.mock.calls.at(-1);
  onPress();
}
