import morphdom from 'morphdom';

export const PAGE_REFRESHED = 'pagerefreshed';

const REFRESH_EVERY_MS = 60_000;

/** Rejects on anything but a page of ours, such as a server error or a Wi-Fi sign-in page. */
async function fetchPage(signal: AbortSignal): Promise<HTMLElement> {
  const response = await fetch(location.href, { signal });
  const parsed = new DOMParser().parseFromString(await response.text(), 'text/html');
  const page = parsed.getElementById('due-ashore');
  if (!page || response.status >= 500) throw new Error(`No page in a ${response.status} answer`);
  return page;
}

/** Changes only what differs, so the reader keeps their scroll position, focus and map. */
function update(page: HTMLElement, fresh: HTMLElement): void {
  const isNews = fresh.dataset.stage !== page.dataset.stage;
  document.title = fresh.ownerDocument.title;
  morphdom(page, fresh, { onBeforeElUpdated: element => element.id !== 'map' });
  document.dispatchEvent(new Event(PAGE_REFRESHED));
  if (isNews) {
    page.querySelector('h1')?.focus();
    scrollTo(0, 0);
  }
}

/** Fetches and never reloads: a failed reload would swap the report for the browser's error page. */
export function keepFresh(): void {
  const page = document.getElementById('due-ashore');
  let request = new AbortController();

  async function refresh(): Promise<void> {
    if (!page?.hasAttribute('data-open') || document.hidden) return;
    // A request that is still hanging has failed, and must not land on top of a newer answer.
    request.abort();
    request = new AbortController();
    try {
      update(page, await fetchPage(request.signal));
    } catch {
      document.getElementById('stale')?.removeAttribute('hidden');
    }
  }

  setInterval(refresh, REFRESH_EVERY_MS);
  document.addEventListener('visibilitychange', refresh);
  addEventListener('online', refresh);
}
