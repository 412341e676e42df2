/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { isOpen } from '../../../domain/trip/trip';
import { Button } from './components/Button';
import { Card } from './components/Card';
import { Document } from './components/Document';
import { Freshness } from './components/Freshness';
import { PositionList, RecentPositions } from './components/Positions';
import { OverdueSections, TripSections } from './components/Sections';
import { Status, statusTitle } from './components/Status';
import type { View } from './view';

const IF_WORRIED =
  'If someone is overdue, do not wait for this page. Call them. If there is no answer, call your emergency number, ask for the coast guard and read out the text you were sent.';

function toHtml(page: VNode): string {
  return `<!doctype html>${renderToString(page)}`;
}

export function tripPage(view: View, siteUrl: string, mapboxToken?: string): string {
  const Sections = view.stage === 'overdue' ? OverdueSections : TripSections;
  return toHtml(
    <Document
      title={statusTitle(view)}
      siteUrl={siteUrl}
      stage={view.stage}
      refreshes={isOpen(view.trip)}
    >
      <Status view={view} />
      <Sections view={view} mapboxToken={mapboxToken} />
      {view.points.length > 0 && <RecentPositions view={view} />}
      <Freshness view={view} />
    </Document>,
  );
}

export function positionsPage(view: View, siteUrl: string): string {
  const title = `Positions of ${view.boater.fullName}`;
  return toHtml(
    <Document title={title} siteUrl={siteUrl}>
      <Card id="all-positions">
        <h1>{title}</h1>
        <p>Newest first, in degrees and decimal minutes.</p>
        <Button href={view.path} icon="back" label="Back to the trip" />
        <PositionList view={view} points={view.points} />
      </Card>
    </Document>,
  );
}

function problemPage(title: string, explanation: string, siteUrl: string): string {
  return toHtml(
    <Document title={title} siteUrl={siteUrl}>
      <Card id="problem">
        <h1 tabIndex={-1}>{title}</h1>
        <p>{explanation}</p>
      </Card>
      <Card id="worried" title="Worried about someone?">
        <p>{IF_WORRIED}</p>
      </Card>
    </Document>,
  );
}

export function notFoundPage(siteUrl: string): string {
  const explanation =
    'The trip was deleted, or the link is not complete. Check it against your text.';
  return problemPage('Not found', explanation, siteUrl);
}

export function unavailablePage(siteUrl: string): string {
  const explanation = 'The fault is on our side. Reload this page in a moment.';
  return problemPage('We cannot show this trip right now', explanation, siteUrl);
}
