import type { ReactNode } from 'react';

export const Fieldset = ({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) => (
  <fieldset>
    <legend>{title}</legend>
    {children}
  </fieldset>
);

export const Buttons = ({
  actions,
}: {
  actions: Record<string, () => unknown>;
}) => (
  <div>
    {Object.entries(actions).map(([label, action], index) => (
      // By position, so that a button whose label changes keeps the focus.
      <button key={index} onClick={action}>
        {label}
      </button>
    ))}
  </div>
);

interface SelectProps<Value> {
  label: string;
  value: Value;
  options: [Value, string][];
  onChange(value: Value): void;
}

export function Select<Value extends string | number>({
  label,
  value,
  options,
  onChange,
}: SelectProps<Value>) {
  return (
    <label>
      {label}{' '}
      <select
        aria-label={label}
        value={value}
        onChange={event =>
          onChange(options[event.target.selectedIndex]?.[0] ?? value)
        }
      >
        {options.map(([option, text]) => (
          <option key={option} value={option}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

export const Toggle = ({
  label,
  isChecked,
  onChange,
}: {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}) => (
  <label>
    <input
      type="checkbox"
      checked={isChecked}
      onChange={event => onChange(event.target.checked)}
    />{' '}
    {label}
  </label>
);
