import type { ReactNode } from 'react';
import type { ColourName } from '../../theme/colours';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';

export interface StatusLook {
  icon: IconName;
  colour: ColourName;
}

/** Colour never stands alone: it comes with an icon and words. */
export function Status({ icon, colour, label }: StatusLook & { label: string }): ReactNode {
  return (
    <Inline gap={6}>
      <Icon name={icon} colour={colour} size={18} />
      <AppText variant="label" colour={colour}>
        {label}
      </AppText>
    </Inline>
  );
}
