import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Colours } from '../theme/colours';
import { GUTTER } from '../theme/metrics';
import { useStyles } from '../theme/ThemeContext';
import { Button } from './ui/Button';
import { Card } from './ui/Card';
import { EmptyState } from './ui/EmptyState';

/** Stands in for the whole app when it cannot be shown. */
export function Trouble({
  cause,
  onRetry,
}: {
  cause: 'crash' | 'storage';
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <Card flush>
        <EmptyState
          icon="warning-outline"
          tone="warning"
          title={t(`trouble.${cause}`)}
          body={t('trouble.body')}
        >
          <Button label={t('action.retry')} onPress={onRetry} />
        </EmptyState>
      </Card>
    </ScrollView>
  );
}

const themedStyles = (colours: Colours) =>
  StyleSheet.create({
    page: { backgroundColor: colours.header },
    content: { flexGrow: 1, justifyContent: 'center', padding: GUTTER },
  });
