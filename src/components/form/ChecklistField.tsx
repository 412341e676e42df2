import { useField } from 'formik';
import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '../ui/Chip';
import { Field, type FieldProps } from './Field';

interface Props<Item extends string> extends FieldProps {
  offered: Item[];
  names: Record<Item, string>;
}

export function ChecklistField<Item extends string>({
  offered,
  names,
  ...field
}: Props<Item>): ReactNode {
  const [{ value: ticked = [] }, , { setValue }] = useField<Item[] | undefined>(field.name);
  const toggled = (item: Item): Item[] =>
    ticked.includes(item) ? ticked.filter(other => other !== item) : [...ticked, item];

  return (
    <Field {...field}>
      <ChipGroup>
        {/* What was ticked stays in view even when it is no longer offered. */}
        {[...new Set([...offered, ...ticked])].map(item => (
          <Chip
            key={item}
            role="checkbox"
            label={names[item]}
            selected={ticked.includes(item)}
            onPress={() => setValue(toggled(item))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
