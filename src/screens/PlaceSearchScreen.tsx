import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Position } from '../../domain/position';
import type { Place } from '../../domain/trip/trip';
import { formatDistance } from '../../domain/units';
import { SearchInput } from '../components/form/Input';
import { AppText } from '../components/ui/AppText';
import { RowCard } from '../components/ui/Card';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { useServices } from '../context/ServicesContext';
import { useOwnPosition } from '../hooks/queries/useOwnPosition';
import { useUnits } from '../hooks/usePreferences';
import type { FoundPlace } from '../types/location';
import type { ScreenProps } from '../types/routes';

export function PlaceSearchScreen({ navigation, route }: ScreenProps<'PlaceSearch'>): ReactNode {
  const { role, start } = route.params;
  const { t } = useTranslation();
  const { placeSearch } = useServices();
  const units = useUnits();
  const { position, locate } = useOwnPosition();
  const [typed, setTyped] = useState('');
  const searched = useDeferredValue(typed).trim();
  const near = role === 'start' ? (position ?? start) : (start ?? position);
  const found = useMemo(() => placeSearch.search(searched, near), [placeSearch, searched, near]);

  const pick = ({ label, lat, lon }: Place): void =>
    navigation.popTo('NewPlan', { picked: { role, place: { label, lat, lon } } });
  const dropPin = (pin?: Position): void =>
    navigation.navigate('PlacePin', { role, pin, centre: pin ?? near });

  async function pinOwnPosition(): Promise<void> {
    const here = await locate();
    if (here && navigation.isFocused()) dropPin(here);
  }

  function resultRow(place: FoundPlace, index: number): ReactNode {
    const distance = place.distanceM !== undefined && formatDistance(place.distanceM, units);
    const detail = [place.area ?? t('place.typedPosition'), distance].filter(Boolean).join(' · ');
    // A typed position goes by the map, where it can be checked and named.
    return (
      <Row
        key={index}
        icon="location-outline"
        title={place.label}
        detail={detail}
        onPress={() => (place.area ? pick(place) : dropPin(place))}
      />
    );
  }

  return (
    <Screen top={<SearchInput label={t('place.search')} value={typed} onChangeText={setTyped} />}>
      {searched !== '' && (
        <RowCard>
          {found.length === 0 && (
            <Row
              icon="search-outline"
              title={t('place.nothingFound')}
              detail={t('place.nothingFoundHint')}
            />
          )}
          {found.map(resultRow)}
        </RowCard>
      )}
      <RowCard>
        {role === 'start' && (
          <Row icon="locate-outline" title={t('place.here')} onPress={pinOwnPosition} />
        )}
        {role === 'destination' && start && (
          <Row
            icon="repeat-outline"
            title={t('place.backToStart')}
            detail={start.label}
            onPress={() => pick(start)}
          />
        )}
        <Row icon="pin-outline" title={t('place.dropPin')} onPress={() => dropPin()} />
      </RowCard>
      <AppText variant="caption" colour="muted">
        {t('place.coverage')}
      </AppText>
      <AppText variant="caption" colour="muted">
        {t('place.credit')}
      </AppText>
    </Screen>
  );
}
