/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';

export type Tone = 'plain' | 'green' | 'amber' | 'red';

interface Props {
  /** A refresh matches the old card to the new one by this. */
  id: string;
  title?: string;
  tone?: Tone;
  children: ComponentChildren;
}

export function Card({ id, title, tone = 'plain', children }: Props): VNode {
  return (
    <section id={id} class={`card ${tone}`}>
      {title && <h2>{title}</h2>}
      {children}
    </section>
  );
}
