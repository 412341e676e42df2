import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { DEMO_EMAIL } from '../../addresses';
import { Inbox } from './Inbox';
import { PhoneControls } from './PhoneControls';
import { ServerControls } from './ServerControls';

const polling = new QueryClient({
  defaultOptions: { queries: { refetchInterval: 500, networkMode: 'always' } },
});

createRoot(document.getElementById('panel')!).render(
  <QueryClientProvider client={polling}>
    <Inbox />
    <div>
      <section>
        <h1>Due Ashore dev page</h1>
        <ol>
          <li>
            Sign in as <b>{DEMO_EMAIL}</b>, or with any address for a new account. The code arrives
            in the inbox.
          </li>
          <li>File a plan.</li>
          <li>Move the clock 30 minutes past the return time.</li>
        </ol>
      </section>
      <ServerControls />
      <PhoneControls />
    </div>
  </QueryClientProvider>,
);
