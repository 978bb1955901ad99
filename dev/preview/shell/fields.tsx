import type { ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ChoiceFieldProps<Value> {
  label: string;
  value: Value;
  options: readonly (readonly [value: Value, label: string])[];
  onChange: (value: Value) => void;
}

export function ChoiceField<Value>({ label, value, options, onChange }: ChoiceFieldProps<Value>) {
  return (
    <div className="field" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="segments">
        {options.map(([optionValue, optionLabel]) => (
          <button
            key={optionLabel}
            aria-pressed={optionValue === value}
            onClick={() => onChange(optionValue)}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}

interface InputFieldProps {
  label: string;
  type: 'text' | 'number' | 'datetime-local';
  value: string | number;
  /** Called with a non-empty value on blur and on Enter. */
  onCommit: (value: string) => void;
}

export function InputField({ label, type, value, onCommit }: InputFieldProps) {
  return (
    <label className="field">
      <span>{label}</span>
      <input
        key={value}
        type={type}
        step="any"
        defaultValue={value}
        onBlur={({ target }) => {
          if (target.value && target.value !== String(value)) onCommit(target.value);
        }}
        onKeyDown={(event) => {
          if (event.key === 'Enter') event.currentTarget.blur();
        }}
      />
    </label>
  );
}
