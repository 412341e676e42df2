/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { mapLink } from '../../../../domain/texts/phrases';
import { formatDayAndTime } from '../../../../domain/time';
import { isOpen } from '../../../../domain/trip/trip';
import { describeLook } from '../../../../domain/watercraft/describe';
import { craftFacts, planFacts, positionFacts, reportFacts, reportMailLink } from '../report';
import type { View } from '../view';
import { Button } from './Button';
import { Card } from './Card';
import { Facts } from './Facts';
import { RouteFigure } from './RouteFigure';
import { Steps } from './Steps';

interface Props {
  view: View;
  mapboxToken?: string;
}

function SignalNote({ view }: Props): VNode {
  const subject = view.points.length > 0 ? 'An old position' : 'A missing position';
  return <p class="notice">{subject} may only mean that their phone has no signal.</p>;
}

function Photo({ view: { trip, path } }: Props): VNode {
  const source = `${path}/photo?v=${trip.watercraft.photoId}`;
  return <img class="photo" src={source} alt={describeLook(trip.watercraft)} />;
}

function Route({ view, mapboxToken }: Props): VNode {
  const last = view.points.at(-1);
  return (
    <>
      <RouteFigure view={view} mapboxToken={mapboxToken} />
      {last && <Button href={mapLink(last)} icon="pin" label="Open in Google Maps" />}
    </>
  );
}

/** Leads with what to do. Everything else on the page is inside the report or follows it. */
export function OverdueSections({ view, mapboxToken }: Props): VNode {
  return (
    <>
      <Steps view={view} />
      <Card id="report" title="Report to read out">
        <p class="quiet">As of {formatDayAndTime(view.now, view.zone)}</p>
        <Facts facts={reportFacts(view)} />
        <Button href={reportMailLink(view)} icon="mail" label="E-mail this report" />
      </Card>
      <Card id="whereabouts" title="Route">
        <SignalNote view={view} />
        <Route view={view} mapboxToken={mapboxToken} />
      </Card>
      {view.trip.watercraft.photoId && (
        <Card id="craft" title="Photo of the boat">
          <Photo view={view} />
        </Card>
      )}
    </>
  );
}

export function TripSections({ view, mapboxToken }: Props): VNode {
  return (
    <>
      <Card id="whereabouts" title="Route">
        {view.showsWhereabouts ? (
          <>
            <Facts facts={positionFacts(view)} />
            {isOpen(view.trip) && <SignalNote view={view} />}
            <Route view={view} mapboxToken={mapboxToken} />
          </>
        ) : (
          <p>For privacy, places and positions are hidden from a day after a trip ends.</p>
        )}
      </Card>
      <Card id="plan" title="Plan">
        <Facts facts={planFacts(view)} />
      </Card>
      <Card id="craft" title="Watercraft">
        {view.trip.watercraft.photoId && <Photo view={view} />}
        <Facts facts={craftFacts(view)} />
      </Card>
    </>
  );
}
