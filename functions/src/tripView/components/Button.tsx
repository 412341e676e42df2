/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { boaterPhone } from '../report';
import type { View } from '../view';
import { Icon, type IconName } from './Icon';

interface Props {
  href: string;
  icon: IconName;
  label: string;
  look?: 'primary' | 'emergency' | 'plain';
}

export function Button({ href, icon, label, look = 'plain' }: Props): VNode {
  return (
    <a class={`button ${look}`} href={href}>
      <Icon name={icon} />
      {label}
    </a>
  );
}

export function CallBoater({ view }: { view: View }): VNode {
  const label = `Call ${boaterPhone(view)}`;
  return <Button href={`tel:${view.boater.phone}`} icon="phone" label={label} look="primary" />;
}
