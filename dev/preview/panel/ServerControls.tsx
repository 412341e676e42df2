import { useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { formatDuration, MINUTE } from '../../../domain/time';
import { Choice } from './Choice';

const JUMPS = [1, 10, 15, 30, 60, 240];

const STEP_MINUTES = 15;
const PAUSE_FOR_PHONE = 400;

/** In steps, so that no reminder is skipped and the phone uploads its points on the way. */
async function fastForward(minutes: number): Promise<void> {
  for (let left = minutes; left > 0; left -= STEP_MINUTES) {
    await axios.post('/dev/clock', { advanceMinutes: Math.min(left, STEP_MINUTES) });
    await new Promise(resolve => setTimeout(resolve, PAUSE_FOR_PHONE));
  }
}

function Fault({ name, ...choice }: { name: string; label: string; options: string[] }): ReactNode {
  const [value, setValue] = useState('ok');
  const set = (fault: string): unknown =>
    axios.post('/dev/faults', { [name]: fault }).then(() => setValue(fault));
  return <Choice {...choice} value={value} onChange={set} />;
}

export function ServerControls(): ReactNode {
  const { data: clock } = useQuery({ queryKey: ['clock'], queryFn: () => axios.get('/dev/clock') });
  const jump = useMutation({
    mutationFn: fastForward,
    networkMode: 'always',
  });

  return (
    <section>
      <h2>Server clock: {clock && moment(clock.data.now).format('ddd h:mm A')}</h2>
      <p>
        {JUMPS.map(minutes => (
          <button key={minutes} disabled={jump.isPending} onClick={() => jump.mutate(minutes)}>
            +{formatDuration(minutes * MINUTE)}
          </button>
        ))}
      </p>
      <Fault name="smtp" label="Text gateway" options={['ok', 'refuse', 'hang']} />
      <Fault name="push" label="Push" options={['ok', 'fail']} />
    </section>
  );
}
