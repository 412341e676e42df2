import { keepFresh, PAGE_REFRESHED } from './refresh';

// The server's page is complete. This script only keeps it fresh and lays a map over the sketch.

async function showMap(): Promise<void> {
  const figure = document.getElementById('route');
  const container = document.getElementById('map');
  const accessToken = container?.dataset.accessToken;
  if (!figure || !container || !accessToken) return;

  const { openMap } = await import('./map');
  const map = await openMap(container, accessToken);
  const drawRoute = (): Promise<void> => map.draw(figure.dataset.routeUrl ?? '');
  document.addEventListener(PAGE_REFRESHED, () => drawRoute().catch(console.warn));
  await drawRoute();
}

keepFresh();
showMap().catch(console.warn);
