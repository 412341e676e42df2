const css = String.raw;

export const ROUTE_STYLES = css`
  .chart,
  .photo {
    width: 100%;
    aspect-ratio: 4 / 3;
    border-radius: 8px;
    background: var(--water);
  }
  .photo {
    display: block;
    object-fit: contain;
  }
  .chart {
    position: relative;
    overflow: hidden;
  }
  .sketch {
    display: block;
    fill: none;
    stroke: var(--muted);
    stroke-width: 1.5;
  }
  .sketch text {
    fill: var(--muted);
    stroke: none;
    font-size: 15px;
  }
  .sketch polyline {
    stroke: var(--primary);
    stroke-width: 3;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .marker {
    fill: var(--card);
    stroke: var(--text);
    stroke-width: 3;
  }
  .marker.last {
    fill: var(--primary);
    stroke: var(--primary);
    stroke-opacity: 0.35;
    stroke-width: 10;
  }
  #map {
    position: absolute;
    inset: 0;
    visibility: hidden;
    opacity: 0;
  }
  #map.drawn {
    visibility: visible;
    opacity: 1;
  }
  figcaption {
    display: flex;
    flex-wrap: wrap;
    gap: 4px 16px;
    margin-top: 8px;
  }
  figcaption span {
    display: flex;
    align-items: center;
    gap: 4px;
  }
  .symbol {
    display: block;
  }
  .positions {
    padding: 0;
    list-style: none;
    font-variant-numeric: tabular-nums;
  }
  .positions li {
    padding: 8px 0;
    border-top: 1px solid var(--line);
    break-inside: avoid;
  }
  @media print {
    #map {
      display: none;
    }
    figure {
      break-inside: avoid;
    }
    .chart,
    .photo {
      width: 9cm;
      border: 1px solid var(--line);
    }
    .positions li {
      display: flex;
      justify-content: space-between;
      padding: 2pt 0;
    }
  }
`;
