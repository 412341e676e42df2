/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { regionOf } from '../../../../domain/phone';
import { emergencyNumber } from '../../../../domain/texts/emergencyNumber';
import type { View } from '../view';
import { Button, CallBoater } from './Button';
import { Card } from './Card';

const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });

/** The reader's country is unknown. The boater's is the best guess, and the page says that it is one. */
function CallForHelp({ view }: { view: View }): VNode {
  const region = regionOf(view.boater.phone);
  const known = emergencyNumber(region);
  const number = known ?? '112';
  return (
    <>
      <Button href={`tel:${number}`} icon="phone" label={`Call ${number}`} look="emergency" />
      <p class="quiet">
        {region && known
          ? `This is for their phone's country (${COUNTRY_NAMES.of(region)}). If you are elsewhere, call your own emergency number.`
          : '112 works from mobile phones in many countries. If you know your own emergency number, call that.'}
      </p>
    </>
  );
}

export function Steps({ view }: { view: View }): VNode {
  return (
    <Card id="steps" title="What to do now">
      <ol class="steps">
        <li>
          <h3>Call them</h3>
          <CallBoater view={view} />
          <p class="quiet">If they are fine, ask them to end the trip in the app.</p>
        </li>
        <li>
          <h3>No answer? Call for help</h3>
          <p>Ask for the coast guard, and say that a boat is overdue.</p>
          <CallForHelp view={view} />
        </li>
        <li>
          <h3>Read out the report below</h3>
          <p>Put the call on speaker and come back to this page.</p>
        </li>
        <li>
          <h3>Keep your phone free</h3>
          <p>
            The rescue service may call back. If you hear that everyone is safe, tell the rescue
            service at once.
          </p>
        </li>
      </ol>
    </Card>
  );
}
