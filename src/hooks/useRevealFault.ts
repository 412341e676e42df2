import { useFormikContext } from 'formik';
import { useContext, useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { RevealContext } from '../context/RevealContext';

/** Scrolls the returned view into sight when a submit ends with it at fault. */
export function useRevealFault(atFault: boolean): RefObject<View | null> {
  const { isSubmitting, submitCount } = useFormikContext();
  const reveal = useContext(RevealContext);
  const field = useRef<View>(null);

  const revealIfAtFault = useEffectEvent(() => {
    if (atFault && submitCount > 0 && field.current) reveal?.(field.current, submitCount);
  });
  useEffect(() => {
    if (!isSubmitting) revealIfAtFault();
  }, [isSubmitting, submitCount]);

  return field;
}
