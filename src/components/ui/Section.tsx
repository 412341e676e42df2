import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Stack } from './Layout';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap={8}>
      <AppText role="heading" variant="strong">
        {title}
      </AppText>
      {children}
    </Stack>
  );
}
