import type { ReactNode } from 'react';
import type { WatercraftFacts } from '../../domain/watercraft/watercraft';
import { AppText } from './ui/AppText';
import { Card, CardBody } from './ui/Card';
import { Stack } from './ui/Layout';
import { CraftDrawing } from './watercraft/CraftDrawing';

const ANY_BOAT = { type: 'sailboat', hullColour: 'white', trimColour: 'red' } as const;

interface Props {
  craft?: Pick<WatercraftFacts, 'type' | 'hullColour' | 'trimColour'>;
  title: string;
  body: string;
  children?: ReactNode;
}

/** The card that opens a screen, under a drawing of the boater's own craft if there is one. */
export function Hero({ craft = ANY_BOAT, title, body, children }: Props): ReactNode {
  return (
    <Card flush>
      <CraftDrawing {...craft} height={128} />
      <CardBody>
        <Stack gap={4}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText colour="muted">{body}</AppText>
        </Stack>
        {children}
      </CardBody>
    </Card>
  );
}
