import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SETUP_STEPS, type SetupStep } from '../../../domain/account';
import type { Navigation } from '../../types/routes';
import { RowCard } from '../ui/Card';
import { Row } from '../ui/Row';

export function SetupChecklist({ missing }: { missing: SetupStep[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const open: Record<SetupStep, () => void> = {
    profile: () => navigation.navigate('Profile'),
    watercraft: () => navigation.navigate('WatercraftEdit', {}),
    contacts: () => navigation.navigate('Contacts'),
  };

  return (
    <RowCard>
      {SETUP_STEPS.map(step =>
        missing.includes(step) ? (
          <Row
            key={step}
            icon="ellipse-outline"
            title={t(`checklist.${step}.todo`)}
            detail={t(`checklist.${step}.why`)}
            onPress={open[step]}
          />
        ) : (
          <Row
            key={step}
            icon="checkmark-circle"
            iconColour="success"
            title={t(`checklist.${step}.done`)}
          />
        ),
      )}
    </RowCard>
  );
}
