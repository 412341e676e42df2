import type { GeoJSONSource, Map as MapboxMap, Marker } from 'mapbox-gl';
import mapboxgl from 'mapbox-gl/dist/mapbox-gl-csp.js';
import type { Position } from '../../domain/position';
import type { RoutePlaces } from '../../domain/routeSketch';

interface RouteMap {
  /** Resolves once this route is on the map. Rejects if it, or the tiles under it, will not load. */
  draw(routeUrl: string): Promise<void>;
}

const FRAMING = { padding: 48, maxZoom: 14, animate: false };

const toLngLat = ({ lat, lon }: Position): [number, number] => [lon, lat];

function loadStylesheet(href: string): Promise<unknown> {
  return new Promise((onload, onerror) => {
    const link = document.createElement('link');
    document.head.append(Object.assign(link, { rel: 'stylesheet', href, onload, onerror }));
  });
}

function eventOrError(map: MapboxMap, event: 'style.load' | 'idle'): Promise<unknown> {
  return new Promise((resolve, reject) => map.once(event, resolve).once('error', reject));
}

function addRouteLayer(map: MapboxMap): void {
  const colour = getComputedStyle(map.getContainer()).getPropertyValue('--primary').trim();
  map.addSource('route', { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
  map.addLayer({
    id: 'route',
    type: 'line',
    source: 'route',
    layout: { 'line-join': 'round', 'line-cap': 'round' },
    paint: { 'line-color': colour, 'line-width': 3 },
  });
}

/** Each marker is a copy of its symbol in the legend, and exists only if the legend has it. */
function addMarkers(map: MapboxMap, { route, start, destination }: RoutePlaces): Marker[] {
  return Object.entries({ destination, start, last: route.at(-1) }).flatMap(([kind, position]) => {
    const symbol = document.querySelector(`#legend-${kind} svg`);
    if (!symbol || !position) return [];
    const element = document.createElement('div');
    element.append(symbol.cloneNode(true));
    element.setAttribute('aria-label', symbol.parentElement?.textContent ?? kind);
    return new mapboxgl.Marker({ element }).setLngLat(toLngLat(position)).addTo(map);
  });
}

function frame(map: MapboxMap, { route, start, destination }: RoutePlaces): void {
  const bounds = new mapboxgl.LngLatBounds();
  [start, destination, ...route].forEach(position => bounds.extend(toLngLat(position)));
  map.fitBounds(bounds, FRAMING);
}

/** Rejects without WebGL or when the style will not load. */
export async function openMap(container: HTMLElement, accessToken?: string): Promise<RouteMap> {
  await loadStylesheet('/assets/mapbox-gl.css');
  mapboxgl.workerUrl = '/assets/mapbox-gl-csp-worker.js';
  const isDark = matchMedia('(prefers-color-scheme: dark)').matches;
  const map = new mapboxgl.Map({
    container,
    accessToken,
    style: `mapbox://styles/mapbox/${isDark ? 'dark-v11' : 'outdoors-v12'}`,
    projection: 'mercator',
    cooperativeGestures: true,
    // Enough for a Mapbox token restricted to this site, without the trip's link.
    transformRequest: url => ({ url, referrerPolicy: 'strict-origin' }),
  });

  await eventOrError(map, 'style.load');
  addRouteLayer(map);

  let markers: Marker[] = [];
  let movedByReader = false;
  map.on('movestart', event => (movedByReader ||= Boolean(event.originalEvent)));

  function show(places: RoutePlaces): void {
    const coordinates = places.route.map(toLngLat);
    map.getSource<GeoJSONSource>('route')?.setData({ type: 'LineString', coordinates });
    if (!movedByReader) frame(map, places);
    markers.forEach(marker => marker.remove());
    markers = addMarkers(map, places);
  }

  let shownUrl = '';
  let firstDrawing: Promise<unknown> | undefined;
  return {
    async draw(routeUrl) {
      if (routeUrl !== shownUrl) {
        const response = await fetch(routeUrl);
        show(await response.json());
        shownUrl = routeUrl;
      }
      // A map that has drawn once is worth keeping, even if a later tile fails.
      firstDrawing ??= eventOrError(map, 'idle');
      await firstDrawing;
    },
  };
}
