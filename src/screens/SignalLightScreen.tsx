import type { ReactNode } from 'react';
import { LightControls } from '../components/light/LightControls';
import { LightFinder } from '../components/light/LightFinder';
import { usePreference } from '../hooks/usePreferences';

export function SignalLightScreen(): ReactNode {
  const light = usePreference('signalDevice');
  return light ? <LightControls light={light} /> : <LightFinder />;
}
