import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { problemText } from '../../services/problemText';
import { isSignInLost } from '../../services/signedInClient';
import { useTheme } from '../../theme/ThemeContext';
import { SignInAgainButton } from '../setup/SignInAgainButton';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => Promise<unknown> };
  children: (data: Data) => ReactNode;
}

/** Shows what the phone has, however old, and a loading or error screen only when it has nothing. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();

  if (query.data !== undefined) return children(query.data);
  if (!query.error) {
    return (
      <ActivityIndicator
        accessibilityLabel={t('loading')}
        size="large"
        color={colours.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <Screen>
      <EmptyState
        icon="cloud-offline-outline"
        title={t('problem.notLoaded')}
        body={problemText(query.error)}
      >
        {isSignInLost(query.error) ? (
          <SignInAgainButton />
        ) : (
          <Button label={t('action.retry')} onPress={query.refetch} />
        )}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
