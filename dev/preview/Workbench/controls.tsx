import type { ReactElement } from 'react';

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

interface ChoiceProps<Value extends string> extends ControlProps<Value> {
  optionLabels: Record<Value, string>;
}

export function SwitchControl({ label, value, onChange }: ControlProps<boolean>): ReactElement {
  return (
    <label className="control">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function SelectControl<Value extends string>({
  label,
  value,
  optionLabels,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <label className="control">
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {Object.entries<string>(optionLabels).map(([option, optionLabel]) => (
          <option key={option} value={option}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
