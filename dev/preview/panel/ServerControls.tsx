import { useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { formatDuration, MINUTE } from '../../../domain/time';
import { Choice } from './Choice';

const JUMPS = [1, 10, 15, 30, 60, 240];

function Fault({ name, ...choice }: { name: string; label: string; options: string[] }): ReactNode {
  const [value, setValue] = useState('ok');
  const set = (fault: string): unknown =>
    axios.post('/dev/faults', { [name]: fault }).then(() => setValue(fault));
  return <Choice {...choice} value={value} onChange={set} />;
}

export function ServerControls(): ReactNode {
  const { data: clock } = useQuery({ queryKey: ['clock'], queryFn: () => axios.get('/dev/clock') });
  const jump = useMutation({
    mutationFn: (advanceMinutes: number) => axios.post('/dev/clock', { advanceMinutes }),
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
