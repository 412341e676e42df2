import type { ReactNode } from 'react';

interface Props<Value> {
  label: string;
  value: Value;
  options: readonly Value[];
  onChange: (value: Value) => void;
}

export function Choice<Value>({ label, value, options, onChange }: Props<Value>): ReactNode {
  return (
    <label>
      {label}
      <select
        value={String(value)}
        onChange={({ target }) => onChange(options[target.selectedIndex])}
      >
        {options.map(option => (
          <option key={String(option)}>{String(option)}</option>
        ))}
      </select>
    </label>
  );
}
