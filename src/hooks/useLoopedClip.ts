import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../context/ServicesContext';

/** Loops `clip` for as long as its screen is in front. */
export function useLoopedClip(clip: string | undefined): { failed: boolean } {
  const { audio } = useServices();
  const [failed, setFailed] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!clip) return undefined;
      setFailed(false);
      audio.loop(clip).catch(() => setFailed(true));
      return () => audio.stop();
    }, [audio, clip]),
  );

  return { failed };
}
