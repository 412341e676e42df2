import type { ReactNode } from 'react';
import type { TextState } from '../../../domain/contact';
import { Status, type StatusLook } from '../ui/Status';

const LOOKS: Record<TextState, StatusLook> = {
  sending: { icon: 'time-outline', colour: 'muted' },
  sent: { icon: 'checkmark-circle', colour: 'success' },
  retrying: { icon: 'refresh-circle', colour: 'warning' },
  failed: { icon: 'alert-circle', colour: 'danger' },
};

export function TextStatus({ state, label }: { state: TextState; label: string }): ReactNode {
  return <Status {...LOOKS[state]} label={label} />;
}
