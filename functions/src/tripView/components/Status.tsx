/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { STAND_DOWN } from '../../../../domain/texts/allClear';
import { formatTimeFrom, type Instant } from '../../../../domain/time';
import { isOpen } from '../../../../domain/trip/trip';
import { lateness } from '../report';
import type { Stage, View } from '../view';
import { CallBoater } from './Button';
import { Card, type Tone } from './Card';
import { Icon, type IconName } from './Icon';

// A new plan also ends a trip, so "ended" never claims that the boater is ashore.
const STAGES: Record<Stage, { badge: string; icon: IconName; tone: Tone; news: string }> = {
  underway: { badge: 'Trip under way', icon: 'boat', tone: 'plain', news: 'is on the water' },
  late: { badge: 'Running late', icon: 'clock', tone: 'amber', news: 'has not checked in yet' },
  overdue: { badge: 'Overdue', icon: 'warning', tone: 'red', news: 'has not checked in' },
  ended: { badge: 'Trip ended', icon: 'check', tone: 'green', news: 'has checked in safe' },
  cancelled: { badge: 'Trip cancelled', icon: 'check', tone: 'green', news: 'did not go out' },
};

export function statusTitle({ stage, boater }: View): string {
  return `${STAGES[stage].badge}: ${boater.fullName}`;
}

function explain(view: View): string {
  const { trip, now, zone } = view;
  const time = (at: Instant): string => formatTimeFrom(now, Date.parse(at), zone);
  const due = `Due back ${time(trip.expectedReturnAt)}`;
  const alert = `If they have not checked in by ${time(trip.alertAt)}, their emergency contacts will be texted.`;
  const finished = `${time(trip.endedAt ?? trip.createdAt)}. ${trip.alertedAt ? STAND_DOWN : 'There is nothing you need to do.'}`;

  switch (view.stage) {
    case 'underway':
      return `${due}. There is nothing you need to do. ${alert}`;
    case 'late':
      return `${due}, ${lateness(view)} ago. Try calling them. ${alert}`;
    case 'overdue':
      return `${due}, ${lateness(view)} ago.`;
    case 'ended':
      return `Ended ${finished}`;
    case 'cancelled':
      return `Cancelled ${finished}`;
  }
}

export function Status({ view }: { view: View }): VNode {
  const { badge, icon, tone, news } = STAGES[view.stage];
  return (
    <Card id="status" tone={tone}>
      <p class="badge">
        <Icon name={icon} />
        {badge}
      </p>
      <h1 tabIndex={-1}>
        <bdi>{view.boater.fullName}</bdi> {news}
      </h1>
      <p>{explain(view)}</p>
      {view.stage !== 'overdue' && (
        <>
          <CallBoater view={view} />
          <p class="quiet">
            {isOpen(view.trip)
              ? 'If you think they are in danger, do not wait. Call your emergency number and ask for the coast guard.'
              : 'This page is about this trip only. A newer plan has its own link.'}
          </p>
        </>
      )}
    </Card>
  );
}
