import { FormikProvider } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPosition } from '../../domain/position';
import { pinNameSchema } from '../../domain/trip/schema';
import { TextField } from '../components/form/TextField';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Stack } from '../components/ui/Layout';
import { FixedScreen, Screen } from '../components/ui/Screen';
import { Status } from '../components/ui/Status';
import { useNativeViews } from '../context/ServicesContext';
import { useForm } from '../hooks/useForm';
import type { ScreenProps } from '../types/routes';

export function PlacePinScreen({ navigation, route }: ScreenProps<'PlacePin'>): ReactNode {
  const { role, centre } = route.params;
  const { t } = useTranslation();
  const { PinMap } = useNativeViews();
  const [pin, setPin] = useState(route.params.pin);
  const [hasMap, setHasMap] = useState(true);
  const form = useForm({
    initialValues: { label: '' },
    schema: pinNameSchema,
    askBeforeLeaving: false,
    save({ label }) {
      if (!pin) return;
      const place = { label: label ?? formatPosition(pin), lat: pin.lat, lon: pin.lon };
      navigation.popTo('NewPlan', { picked: { role, place } });
    },
  });

  const top = (pin || hasMap) && (
    <Status icon="pin" colour="text" label={pin ? formatPosition(pin) : t('place.tapMap')} />
  );
  const footer = pin && (
    <FormikProvider value={form}>
      <TextField
        name="label"
        kind="name"
        label={t('place.pinName')}
        placeholder={t('place.pinNameExample')}
      />
      <Button label={t('place.usePin')} onPress={form.submitForm} />
    </FormikProvider>
  );

  return hasMap ? (
    <FixedScreen top={top} footer={footer}>
      <Stack fill>
        <PinMap centre={centre} pin={pin} onPin={setPin} onUnavailable={() => setHasMap(false)} />
      </Stack>
    </FixedScreen>
  ) : (
    <Screen top={top} footer={footer}>
      <EmptyState
        icon="map-outline"
        title={t('trip.noMap')}
        body={t(pin ? 'place.noMapWithPin' : 'place.noMap')}
      >
        {!pin && <Button label={t('place.searchInstead')} onPress={navigation.goBack} />}
      </EmptyState>
    </Screen>
  );
}
