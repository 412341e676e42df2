import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeWatercraft } from '../../../domain/watercraft/describe';
import { formatLength, lengthUnitFor } from '../../../domain/watercraft/length';
import type { Watercraft } from '../../../domain/watercraft/watercraft';
import { useUnits } from '../../hooks/usePreferences';
import { AppText } from '../ui/AppText';
import { Card, CardBody } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Inline, Stack } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import { CraftPicture } from './CraftPicture';

export function CraftCard({
  craft,
  onPress,
}: {
  craft: Watercraft;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const length = formatLength(craft, lengthUnitFor(useUnits()));
  return (
    <Touchable onPress={onPress}>
      <Card flush>
        <CraftPicture craft={craft} height={150} />
        <CardBody>
          <Inline>
            <Stack gap={4} fill>
              <AppText variant="heading">{craft.name}</AppText>
              <AppText variant="caption" colour="muted">
                {t(`craft.types.${craft.type}`)} · {length}
              </AppText>
              <AppText>{describeWatercraft(craft).join('\n')}</AppText>
            </Stack>
            <Icon name="chevron-forward" colour="outline" size={20} />
          </Inline>
        </CardBody>
      </Card>
    </Touchable>
  );
}
