/** @jsxImportSource preact */
import type { VNode } from 'preact';
import type { Fact } from '../report';

const ANGLE = /(\d+ \d\d\.\d{3}[NSEW])/;

/** A position may wrap between latitude and longitude, but would be misread if it broke inside one. */
function withWholeAngles(line: string): (VNode | string)[] {
  return line
    .split(ANGLE)
    .map(part => (ANGLE.test(part) ? <span class="angle">{part}</span> : part));
}

export function Facts({ facts }: { facts: Fact[] }): VNode {
  return (
    <dl>
      {facts.map(({ label, lines, isKey }) => (
        <div>
          <dt>{label}</dt>
          {lines.map((line, index) => (
            <dd class={isKey && index === 0 ? 'lead' : undefined}>{withWholeAngles(line)}</dd>
          ))}
        </div>
      ))}
    </dl>
  );
}
