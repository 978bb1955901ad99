import { useId, type ComponentProps, type ReactNode } from 'react';
import styles from './Field.module.css';

interface FieldTexts {
  label: string;
  hint?: string;
  error?: string;
}

type ControlProps = Pick<
  ComponentProps<'input'>,
  'id' | 'className' | 'aria-invalid' | 'aria-describedby'
>;

/** Puts a label, a hint and an error around the control that `children` renders. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldTexts & { children: (controlProps: ControlProps) => ReactNode }): ReactNode {
  const id = useId();
  const messageId = `${id}-message`;
  const message = error ?? hint;
  return (
    <div className="stack tight">
      <label htmlFor={id} className={styles.label}>
        {label}
      </label>
      {children({
        id,
        className: styles.control,
        'aria-invalid': Boolean(error),
        'aria-describedby': message && messageId,
      })}
      {message && (
        <p id={messageId} role={error && 'alert'} className={error ? styles.error : 'muted small'}>
          {message}
        </p>
      )}
    </div>
  );
}

export function TextField({
  label,
  hint,
  error,
  ...inputProps
}: FieldTexts & ComponentProps<'input'>): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      {(controlProps) => <input {...controlProps} {...inputProps} />}
    </Field>
  );
}

export function TextAreaField({
  label,
  hint,
  error,
  ...textAreaProps
}: FieldTexts & ComponentProps<'textarea'>): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      {(controlProps) => <textarea rows={4} {...controlProps} {...textAreaProps} />}
    </Field>
  );
}

export function SelectField({
  label,
  hint,
  error,
  ...selectProps
}: FieldTexts & ComponentProps<'select'>): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      {(controlProps) => <select {...controlProps} {...selectProps} />}
    </Field>
  );
}

export function Checkbox({
  label,
  ...inputProps
}: ComponentProps<'input'> & { label: ReactNode }): ReactNode {
  return (
    <label className={styles.checkbox}>
      <input type="checkbox" {...inputProps} />
      {label}
    </label>
  );
}
