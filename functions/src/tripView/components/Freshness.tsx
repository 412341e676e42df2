/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { formatDayAndTime, formatTime } from '../../../../domain/time';
import { isOpen } from '../../../../domain/trip/trip';
import type { View } from '../view';
import { Icon } from './Icon';

/** Says how old the page is. The page's script shows the warning when a refresh fails. */
export function Freshness({ view: { trip, now, zone } }: { view: View }): VNode {
  return (
    <div id="freshness" class="updated">
      <p class="quiet">
        Updated {formatDayAndTime(now, zone)}.
        {isOpen(trip) && <noscript class="screen-only"> Reload the page for the latest.</noscript>}
      </p>
      <div id="stale" class="amber" role="alert" hidden>
        <p class="badge">
          <Icon name="warning" />
          Not updated since {formatTime(now, zone)}. Still trying.
        </p>
      </div>
    </div>
  );
}
