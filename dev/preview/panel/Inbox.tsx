import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { phone } from '../sharedPhone';

const LINK = /(https?:\/\/\S+)/;

function Message({ heading, body }: { heading: string; body: string }): ReactNode {
  return (
    <article>
      <h3>{heading}</h3>
      {body.split(LINK).map((part, index) =>
        LINK.test(part) ? (
          <a key={index} href={part} target="_blank">
            {part}
          </a>
        ) : (
          part
        ),
      )}
    </article>
  );
}

export function Inbox(): ReactNode {
  const { handedOn } = useStore(phone);
  const { data: sent = [] } = useQuery({
    queryKey: ['messages'],
    queryFn: async () =>
      (await axios.get<Record<'channel' | 'to' | 'body', string>[]>('/dev/messages')).data,
  });
  const own = handedOn.at(-1);

  return (
    <div>
      {own && (
        <section>
          <h2>From the phone itself</h2>
          <Message heading={[own.by, ...(own.to ?? [])].join(' ')} body={own.body} />
        </section>
      )}
      <section>
        <h2>Inbox, newest first</h2>
        {sent
          .map(({ channel, to, body }, index) => (
            <Message key={index} heading={`${channel} to ${to}`} body={body} />
          ))
          .reverse()}
      </section>
    </div>
  );
}
