// Styles are strings so that the server can send them inside the page: on a poor connection, a
// separate stylesheet would hold up the report.
const css = String.raw;

/** Shared by Trip View and the privacy page. Paper always gets the light colours. */
export const BASE_STYLES = css`
  :root {
    color-scheme: light;
    --navy: #0b2942;
    --ground: #eef3f7;
    --card: #fff;
    --text: #0f2233;
    --muted: #4a5f72;
    --line: #d5dfe8;
    --primary: #0a62a3;
    --on-fill: #fff;
    --water: #e2eff9;
    --green: #11683f;
    --green-tint: #e3f4ea;
    --amber: #7a4a00;
    --amber-tint: #fff1d6;
    --red: #b3261e;
    --red-tint: #fdecea;
  }
  @media screen and (prefers-color-scheme: dark) {
    :root {
      color-scheme: dark;
      --ground: #08141f;
      --card: #12263a;
      --text: #eef4f9;
      --muted: #a9bccd;
      --line: #29425a;
      --primary: #6dbdf5;
      --on-fill: #08141f;
      --water: #0b1d2e;
      --green: #7ddba6;
      --green-tint: #0f3023;
      --amber: #ffcf7a;
      --amber-tint: #38290a;
      --red: #ffa69e;
      --red-tint: #3f1715;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    background: var(--ground);
    color: var(--text);
    font:
      1.0625rem/1.45 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
    text-wrap: pretty;
    -webkit-text-size-adjust: 100%;
  }
  header {
    background: var(--navy);
    color: #fff;
    font-weight: 700;
  }
  header p,
  main,
  footer {
    max-width: 40rem;
    margin: 0 auto;
    padding: 12px;
  }
  header p {
    display: flex;
    justify-content: space-between;
    padding: 12px 28px;
  }
  header span {
    font-weight: 400;
  }
  main {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 12px;
  }
  footer {
    padding: 0 28px 24px;
  }
  footer a {
    display: inline-block;
    padding: 12px 0;
  }
  h1 {
    font-size: 1.625rem;
    line-height: 1.2;
    outline: 0;
  }
  h2 {
    font-size: 1.25rem;
    line-height: 1.25;
  }
  h3 {
    font-size: inherit;
  }
  a {
    color: var(--primary);
  }
  a:focus-visible {
    outline: 3px solid var(--text);
    outline-offset: 2px;
  }
  .card {
    padding: 16px;
    border-radius: 12px;
    background: var(--card);
  }
  .card > * + * {
    margin-top: 12px;
  }
  .quiet {
    color: var(--muted);
    font-size: 0.9375rem;
  }
  .bullets {
    padding-left: 1.2em;
  }
  .bullets li + li {
    margin-top: 8px;
  }
  @media print {
    body {
      background: none;
      font-size: 11pt;
      line-height: 1.3;
    }
    header {
      background: none;
      color: inherit;
    }
    header p,
    main,
    footer {
      max-width: none;
      padding: 0;
    }
    main {
      display: block;
    }
    h2 {
      break-after: avoid;
    }
    .card {
      margin-top: 8pt;
      padding: 8pt 0 0;
      border-top: 1pt solid;
      border-radius: 0;
    }
    .card > * + * {
      margin-top: 4pt;
    }
    footer {
      display: none;
    }
  }
`;
