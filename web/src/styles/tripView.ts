const css = String.raw;

export const TRIP_VIEW_STYLES = css`
  .icon {
    flex: none;
    width: 1.3em;
    height: 1.3em;
    fill: none;
    stroke: currentColor;
    stroke-width: 2;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .badge {
    display: flex;
    align-items: center;
    gap: 8px;
    color: var(--tone, var(--primary));
    font-weight: 700;
  }
  .badge + h1,
  .card > .when {
    margin-top: 6px;
  }
  .card > h2 + .quiet {
    margin-top: 2px;
  }
  .when {
    font-size: 1.1875rem;
  }
  .green {
    --tone: var(--green);
    background: var(--green-tint);
  }
  .amber {
    --tone: var(--amber);
    background: var(--amber-tint);
  }
  .red {
    --tone: var(--red);
    background: var(--red-tint);
  }
  .button {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-height: 52px;
    padding: 8px;
    border: 2px solid;
    border-radius: 12px;
    font-weight: 700;
    text-decoration: none;
  }
  .button:active {
    opacity: 0.7;
  }
  .button.primary {
    border-color: var(--primary);
    background: var(--primary);
    color: var(--on-fill);
  }
  .button.emergency {
    color: var(--red);
  }
  .steps {
    padding: 0;
    list-style: none;
    counter-reset: step;
  }
  .steps li + li {
    margin-top: 16px;
    padding-top: 16px;
    border-top: 1px solid var(--line);
  }
  .steps li > * + * {
    margin-top: 8px;
  }
  .steps h3 {
    display: flex;
    align-items: baseline;
    gap: 10px;
  }
  .steps h3::before {
    content: counter(step);
    counter-increment: step;
    flex: none;
    width: 1.7em;
    border-radius: 50%;
    background: var(--text);
    color: var(--card);
    line-height: 1.7;
    text-align: center;
  }
  dl > div {
    break-inside: avoid;
  }
  dl > div + div {
    margin-top: 12px;
    padding-top: 12px;
    border-top: 1px solid var(--line);
  }
  dt {
    color: var(--muted);
    font-size: 0.9375rem;
  }
  dd + dd {
    margin-top: 2px;
  }
  .lead {
    font-size: 1.1875rem;
    font-weight: 700;
    line-height: 1.3;
  }
  .angle {
    white-space: nowrap;
  }
  .notice {
    padding: 12px;
    border-radius: 8px;
    background: var(--ground);
    font-size: 0.9375rem;
  }
  .updated {
    padding: 0 16px;
  }
  #stale {
    position: fixed;
    inset: auto 0 0;
    z-index: 3;
    padding: 10px 16px;
    border-top: 2px solid;
    color: var(--amber);
    font-size: 0.9375rem;
  }
  #stale .badge {
    justify-content: center;
  }
  body:has(#stale:not([hidden])) {
    padding-bottom: 4rem;
  }
  @media print {
    .green,
    .amber,
    .red,
    .notice {
      background: none;
    }
    .notice,
    .updated {
      padding: 4pt 0;
    }
    .button,
    .button.primary {
      justify-content: start;
      min-height: 0;
      padding: 0;
      border: 0;
      background: none;
      color: inherit;
    }
    .button:not([href^='tel:']),
    #stale,
    .screen-only {
      display: none;
    }
    .steps li + li,
    dl > div + div {
      margin-top: 4pt;
      padding-top: 4pt;
    }
    .steps li > * + * {
      margin-top: 0;
    }
    .steps h3::before {
      content: counter(step) '.';
      width: auto;
      background: none;
      color: inherit;
    }
    dl > div {
      display: grid;
      grid-template-columns: 12em 1fr;
    }
    dd {
      grid-column: 2;
    }
    dt,
    .lead,
    .quiet,
    .notice {
      font-size: inherit;
    }
  }
`;
