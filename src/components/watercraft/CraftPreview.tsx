import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { foldForSms } from '../../../domain/texts/gsm';
import { describeWatercraft } from '../../../domain/watercraft/describe';
import { watercraftSchema } from '../../../domain/watercraft/schema';
import { AppText } from '../ui/AppText';
import { Card, CardBody } from '../ui/Card';
import { Section } from '../ui/Section';
import { TextBubble } from '../ui/TextBubble';
import { CraftDrawing } from './CraftDrawing';
import type { CraftValues } from './craftValues';

const describedSchema = watercraftSchema.pick([
  'type',
  'name',
  'lengthValue',
  'lengthUnit',
  'hullColour',
  'trimColour',
  'hullId',
  'registration',
  'make',
  'model',
]);

export function CraftPreview(): ReactNode {
  const { t } = useTranslation();
  const { values } = useFormikContext<CraftValues>();
  const lines =
    describedSchema.isValidSync({ ...values }) && describeWatercraft(describedSchema.cast(values));

  return (
    <Card flush>
      {values.type && (
        <CraftDrawing
          type={values.type}
          hullColour={values.hullColour}
          trimColour={values.trimColour}
          height={110}
        />
      )}
      <CardBody>
        <Section title={t('craft.preview')}>
          {lines ? (
            <TextBubble text={foldForSms(lines.join('\n'))} />
          ) : (
            <AppText colour="muted">{t('craft.previewPending')}</AppText>
          )}
        </Section>
      </CardBody>
    </Card>
  );
}
