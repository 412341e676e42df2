// Mapbox's build for strict content security policies has the same API and no types of its own.
declare module 'mapbox-gl/dist/mapbox-gl-csp.js' {
  export { default } from 'mapbox-gl';
}
