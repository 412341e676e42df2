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

const NOTHING_TO_DO = 'There is nothing you need to do.';

export function statusTitle({ stage, boater }: View): string {
  return `${STAGES[stage].badge}: ${boater.fullName}`;
}

function explain(view: View): { when: string; advice?: string } {
  const { trip, now, zone } = view;
  const time = (at: Instant): string => formatTimeFrom(now, Date.parse(at), zone);
  const due = `Due back ${time(trip.expectedReturnAt)}`;
  const end = time(trip.endedAt ?? trip.createdAt);
  const alert = `Unless they check in by ${time(trip.alertAt)}, their emergency contacts will be texted.`;
  const afterwards = trip.alertedAt ? STAND_DOWN : NOTHING_TO_DO;

  switch (view.stage) {
    case 'underway':
      return { when: due, advice: `${NOTHING_TO_DO} ${alert}` };
    case 'late':
      return { when: due, advice: `That was ${lateness(view)} ago, so try calling them. ${alert}` };
    case 'overdue':
      return { when: due };
    case 'ended':
      return { when: `Ended ${end}`, advice: afterwards };
    case 'cancelled':
      return { when: `Cancelled ${end}`, advice: afterwards };
  }
}

export function Status({ view }: { view: View }): VNode {
  const { badge, icon, tone, news } = STAGES[view.stage];
  const { when, advice } = explain(view);
  return (
    <Card id="status" tone={tone}>
      <p class="badge">
        <Icon name={icon} />
        {view.stage === 'overdue' ? `${badge} by ${lateness(view)}` : badge}
      </p>
      <h1 tabIndex={-1}>
        <bdi>{view.boater.fullName}</bdi> {news}
      </h1>
      <p class="when">{when}</p>
      {advice && <p>{advice}</p>}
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
