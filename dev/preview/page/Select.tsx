import type { ReactElement } from 'react';

interface SelectProps<Value extends string> {
  label: string;
  values: readonly Value[];
  initialValue: Value;
  onChange(value: Value): void;
}

export function Select<Value extends string>({
  label,
  values,
  initialValue,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label className="field">
      {label}
      <select
        aria-label={label}
        defaultValue={initialValue}
        onChange={(event) => onChange(event.target.value as Value)}
      >
        {[...new Set([...values, initialValue])].map((value) => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}
