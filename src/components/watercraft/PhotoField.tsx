import { useField } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Watercraft } from '../../../domain/watercraft/watercraft';
import { useServices } from '../../context/ServicesContext';
import { useCraftPhoto } from '../../hooks/queries/useCraftPhoto';
import { Field } from '../form/Field';
import { Button } from '../ui/Button';
import { Card, CardBody } from '../ui/Card';
import { Columns } from '../ui/Layout';
import { CraftPhoto } from './CraftPicture';

export function PhotoField({ saved }: { saved?: Watercraft }): ReactNode {
  const { t } = useTranslation();
  const { dialogs, photoPicker } = useServices();
  const [{ value: photo }, , { setValue }] = useField<string | null | undefined>('photo');
  const keepsSaved = photo === undefined && saved?.photoId !== undefined;
  const savedUri = useCraftPhoto(keepsSaved ? saved : undefined);
  const uri = photo ? `data:image/jpeg;base64,${photo}` : savedUri;

  async function pick(source: 'camera' | 'library'): Promise<void> {
    const picked = await photoPicker.pick(source);
    if (picked.outcome === 'picked') await setValue(picked.base64);
    else if (picked.outcome !== 'cancelled')
      await dialogs.tell(t('craft.photo.notAdded'), t(`craft.photo.${picked.outcome}`));
  }

  return (
    <Card flush>
      {uri && <CraftPhoto uri={uri} height={190} />}
      <CardBody>
        <Field name="photo" label={t('craft.photo.label')} hint={t('craft.photo.hint')}>
          <Columns gap={8}>
            <Button
              kind="secondary"
              icon="camera-outline"
              label={t('craft.photo.camera')}
              onPress={() => pick('camera')}
            />
            <Button
              kind="secondary"
              icon="images-outline"
              label={t('craft.photo.library')}
              onPress={() => pick('library')}
            />
          </Columns>
          {(keepsSaved || !!photo) && (
            <Button kind="quiet" label={t('craft.photo.remove')} onPress={() => setValue(null)} />
          )}
        </Field>
      </CardBody>
    </Card>
  );
}
