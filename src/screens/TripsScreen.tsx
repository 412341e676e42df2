import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { TripRow } from '../components/trip/TripRow';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Loaded } from '../components/ui/Loaded';
import { ListScreen } from '../components/ui/Screen';
import { useHistory } from '../hooks/queries/useHistory';

export function TripsScreen(): ReactNode {
  const { t } = useTranslation();
  const history = useHistory();
  const { error, fetchNextPage, hasNextPage, isFetching, refetch } = history;

  return (
    <Loaded query={history}>
      {trips => (
        <ListScreen
          data={trips}
          renderItem={({ item }) => <TripRow trip={item} />}
          onRefresh={refetch}
          onEndReached={() => hasNextPage && !isFetching && !error && fetchNextPage()}
          ListHeaderComponent={error && <ConnectionBanner offlineBody={t('history.offline')} />}
          ListEmptyComponent={
            <EmptyState
              icon="boat-outline"
              title={t('history.emptyTitle')}
              body={t('history.emptyBody')}
            />
          }
          ListFooterComponent={
            hasNextPage ? (
              <Button
                kind="quiet"
                label={t('action.showMore')}
                onPress={() => fetchNextPage({ throwOnError: true })}
              />
            ) : null
          }
        />
      )}
    </Loaded>
  );
}
