import type { ReactElement } from 'react';

interface ChoiceProps<Value extends string> {
  label: string;
  value: Value;
  optionLabels: Record<Value, string>;
  onChange(value: Value): void;
}

export function Choice<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  const { label, value, optionLabels, onChange } = props;
  return (
    <label className="panel-row">
      {label}
      <select aria-label={label} value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
