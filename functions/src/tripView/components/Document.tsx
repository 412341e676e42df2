/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';
import { BASE_STYLES } from '../../../../web/src/styles/base';
import { ROUTE_STYLES } from '../../../../web/src/styles/route';
import { TRIP_VIEW_STYLES } from '../../../../web/src/styles/tripView';
import type { Stage } from '../view';

export const STYLES = (BASE_STYLES + TRIP_VIEW_STYLES + ROUTE_STYLES).replace(/\s+/g, ' ');

interface Props {
  title: string;
  siteUrl: string;
  stage?: Stage;
  refreshes?: boolean;
  children: ComponentChildren;
}

export function Document({ title, siteUrl, stage, refreshes, children }: Props): VNode {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        {/* Otherwise iOS turns positions and hull IDs into numbers to call. */}
        <meta name="format-detection" content="telephone=no" />
        <title>{`${title} | Due Ashore`}</title>
        <link rel="icon" href="/icon.svg" />
        <style dangerouslySetInnerHTML={{ __html: STYLES }} />
        {stage && <script type="module" src="/assets/tripView.js" />}
      </head>
      <body>
        <header>
          <p>
            Due Ashore <span>Float plan</span>
          </p>
        </header>
        <main id="due-ashore" data-stage={stage} data-open={refreshes || undefined}>
          {children}
        </main>
        <footer>
          <a href={`${siteUrl}/privacy`}>Privacy, and how to stop texts</a>
        </footer>
      </body>
    </html>
  );
}
