import { createHash } from 'node:crypto';
import { STYLES } from './components/Document';

const MAPBOX_HOSTS = 'https://api.mapbox.com https://*.tiles.mapbox.com https://events.mapbox.com';

const POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "worker-src 'self'",
  `style-src 'self' 'sha256-${createHash('sha256').update(STYLES).digest('base64')}'`,
  "img-src 'self' data: blob:",
  `connect-src 'self' ${MAPBOX_HOSTS}`,
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
];

/** The link is the only key to a trip, so no cache, search engine or other site may learn it. */
export const PRIVATE_HEADERS = {
  'Cache-Control': 'private, no-store',
  'Content-Security-Policy': POLICY.join('; '),
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex, nofollow',
};
