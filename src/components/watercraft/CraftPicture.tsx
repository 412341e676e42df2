import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import type { Watercraft } from '../../../domain/watercraft/watercraft';
import { useCraftPhoto } from '../../hooks/queries/useCraftPhoto';
import { CraftDrawing } from './CraftDrawing';

export function CraftPhoto({ uri, height }: { uri: string; height: number }): ReactNode {
  const { t } = useTranslation();
  return <Image accessible aria-label={t('craft.photo.alt')} source={{ uri }} style={{ height }} />;
}

/** The craft's photo, or its drawing while there is none to show. */
export function CraftPicture({ craft, height }: { craft: Watercraft; height: number }): ReactNode {
  const uri = useCraftPhoto(craft);
  return uri ? (
    <CraftPhoto uri={uri} height={height} />
  ) : (
    <CraftDrawing {...craft} height={height} />
  );
}
