import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPosition } from '../../../domain/position';
import { isRoundTrip, type Place } from '../../../domain/trip/trip';
import { useRevealFault } from '../../hooks/useRevealFault';
import type { Navigation, PlaceRole } from '../../types/routes';
import { useFieldError } from '../form/Field';
import { RowCard } from '../ui/Card';
import { Row } from '../ui/Row';
import { Status } from '../ui/Status';
import type { PlanValues } from './planValues';

const ICONS = { start: 'navigate-outline', destination: 'flag-outline' } as const;

function PlaceRow({ role }: { role: PlaceRole }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { values } = useFormikContext<PlanValues>();
  const error = useFieldError(role);
  const { start, [role]: chosen } = values;

  function wordsFor(place: Place): { title: string; detail?: string } {
    if (role === 'destination' && start && isRoundTrip({ start, destination: place }))
      return { title: t('place.backToStart') };
    const position = formatPosition(place);
    return {
      title: t(`place.${role}.chosen`, { place: place.label }),
      detail: position === place.label ? undefined : position,
    };
  }

  return (
    <Row
      icon={ICONS[role]}
      {...(chosen ? wordsFor(chosen) : { title: t(`place.${role}.choose`) })}
      onPress={() => navigation.navigate('PlaceSearch', { role, start })}
    >
      {!!error && <Status icon="alert-circle" colour="danger" label={error} />}
    </Row>
  );
}

export function RouteFields(): ReactNode {
  const { errors } = useFormikContext<PlanValues>();
  return (
    <View ref={useRevealFault(!!errors.start || !!errors.destination)} collapsable={false}>
      <RowCard>
        <PlaceRow role="start" />
        <PlaceRow role="destination" />
      </RowCard>
    </View>
  );
}
