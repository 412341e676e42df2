import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Touchable } from './Touchable';

export function Tile({
  icon,
  title,
  onPress,
}: {
  icon: IconName;
  title: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Card>
        <Stack gap={8}>
          <Icon name={icon} size={32} />
          <AppText variant="strong">{title}</AppText>
        </Stack>
      </Card>
    </Touchable>
  );
}
