import { keepFresh, PAGE_REFRESHED } from './refresh';

// The server's page is complete. This script only keeps it fresh and lays a map over the sketch.

async function showMap(container: HTMLElement, figure: HTMLElement): Promise<void> {
  const opening = import('./map').then(({ openMap }) =>
    openMap(container, container.dataset.accessToken),
  );

  async function drawRoute(): Promise<void> {
    try {
      const map = await opening;
      await map.draw(figure.dataset.routeUrl ?? '');
      container.classList.add('drawn');
    } catch (error) {
      console.warn('No map, so the sketch stays.', error);
      container.classList.remove('drawn');
    }
  }

  document.addEventListener(PAGE_REFRESHED, drawRoute);
  await drawRoute();
}

keepFresh();

// The server leaves the container out when it has no Mapbox token.
const container = document.getElementById('map');
const figure = document.getElementById('route');
if (container && figure) showMap(container, figure);
