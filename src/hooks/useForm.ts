import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormik, type FormikContextType, type FormikValues } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from 'yup';
import { readInput } from '../../domain/fields';
import { useServices } from '../context/ServicesContext';
import { problemText } from '../services/problemText';
import { useConfirm } from './useConfirm';

interface Options<Typed, Clean> {
  initialValues: Typed;
  schema: Schema<Clean>;
  save: (clean: Clean) => unknown;
  onDone?: () => void;
  /** Turn off where leaving loses nothing. */
  askBeforeLeaving?: boolean;
}

interface Form<Typed> extends FormikContextType<Typed> {
  /** Calls `onDone` with no question about unsaved changes. */
  leave(): void;
}

/** A formik form that keeps what was typed when saving fails, and puts the reason in `status`. */
export function useForm<Typed extends FormikValues, Clean>(
  options: Options<Typed, Clean>,
): Form<Typed> {
  const { initialValues, schema, save, onDone, askBeforeLeaving = true } = options;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const done = useRef(false);

  function leave(): void {
    done.current = true;
    onDone?.();
  }

  const form = useFormik({
    initialValues,
    validationSchema: schema,
    async onSubmit(values, { setStatus }) {
      setStatus(undefined);
      try {
        await save(readInput(schema, values));
        if (onDone) leave();
      } catch (error) {
        haptics.failed();
        setStatus(problemText(error));
      }
    },
  });

  usePreventRemove(askBeforeLeaving && form.dirty, async ({ data }) => {
    // The stack is reset only by submitting a plan, which is what New Plan's form was for.
    const losesNothing = done.current || data.action.type === 'RESET';
    if (
      losesNothing ||
      (await confirm(t('form.leaveTitle'), t('form.leaveBody'), t('action.discard')))
    ) {
      navigation.dispatch(data.action);
    }
  });

  return { ...form, leave };
}
