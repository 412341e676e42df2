/** @jsxImportSource preact */
import type { VNode } from 'preact';
import type { Fact } from '../report';

export function Facts({ facts }: { facts: Fact[] }): VNode {
  return (
    <dl>
      {facts.map(({ label, lines, isKey }) => (
        <div>
          <dt>{label}</dt>
          {lines.map((line, index) => (
            <dd class={isKey && index === 0 ? 'lead' : undefined}>{line}</dd>
          ))}
        </div>
      ))}
    </dl>
  );
}
