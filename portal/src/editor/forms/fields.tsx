/** Inputs that take their label from their field name and mark corrections. */
import { Check } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { useController, type RegisterOptions } from 'react-hook-form';
import { Checkbox, SelectField, TextAreaField, TextField } from '../../components/Field';
import { Options } from '../components/ListControls';
import { CHOICE_LABELS, getFieldLabel } from '../labels';
import styles from './fields.module.css';
import { toggleItem } from './formValues';
import { SourceNote } from './SourceNote';

const REQUIRED_MESSAGE = 'Fill this in.';
const NUMBER_RULE = { value: /^\s*(-?\d+([.,]\d+)?)?\s*$/, message: 'Enter a number.' };

interface InputProps extends Pick<ComponentProps<'input'>, 'type' | 'inputMode' | 'placeholder'> {
  name: string;
  hint?: string;
  isRequired?: boolean;
  rules?: Pick<RegisterOptions, 'pattern' | 'validate'>;
}

function useInput({ name, hint, isRequired, rules }: InputProps) {
  const { field, fieldState } = useController<Record<string, string>>({
    name,
    rules: { required: isRequired && REQUIRED_MESSAGE, ...rules },
  });
  return {
    ...field,
    label: getFieldLabel(name),
    hint,
    error: fieldState.error?.message,
    required: isRequired,
  };
}

function WithSourceNote({ path, children }: { path: string; children: ReactNode }): ReactNode {
  return (
    <div className="stack tight">
      {children}
      <SourceNote path={path} />
    </div>
  );
}

export function TextInput({ type, inputMode, placeholder, ...props }: InputProps): ReactNode {
  return (
    <WithSourceNote path={props.name}>
      <TextField {...useInput(props)} {...{ type, inputMode, placeholder }} autoComplete="off" />
    </WithSourceNote>
  );
}

export function NumberInput(props: InputProps): ReactNode {
  return <TextInput inputMode="decimal" {...props} rules={{ pattern: NUMBER_RULE }} />;
}

export function LinesInput(props: InputProps): ReactNode {
  return (
    <WithSourceNote path={props.name}>
      <TextAreaField {...useInput(props)} rows={2} />
    </WithSourceNote>
  );
}

export function ChoiceInput(props: InputProps): ReactNode {
  const emptyLabel = props.isRequired ? 'Choose…' : 'Not known';
  return (
    <WithSourceNote path={props.name}>
      <SelectField {...useInput(props)}>
        <Options choices={{ '': emptyLabel, ...CHOICE_LABELS[props.name] }} />
      </SelectField>
    </WithSourceNote>
  );
}

export function FlagInput({ name, label }: { name: string; label?: string }): ReactNode {
  const { value, ...field } = useController<Record<string, boolean>>({ name }).field;
  return (
    <WithSourceNote path={name}>
      <Checkbox {...field} checked={value} label={label ?? getFieldLabel(name)} />
    </WithSourceNote>
  );
}

export function MultipleChoiceInput({ name }: { name: string }): ReactNode {
  const { field } = useController({ name });
  const values = field.value as string[];
  return (
    <FieldGroup name={name}>
      <div className={styles.chips}>
        {Object.entries(CHOICE_LABELS[name] ?? {}).map(([value, label]) => (
          <Chip
            key={value}
            isSelected={values.includes(value)}
            onClick={() => field.onChange(toggleItem(values, value).sort())}
          >
            {values.includes(value) && <Check size={16} />}
            {label}
          </Chip>
        ))}
      </div>
    </FieldGroup>
  );
}

export function Chip({
  isSelected,
  ...buttonProps
}: ComponentProps<'button'> & { isSelected: boolean }): ReactNode {
  return (
    <button type="button" className={styles.chip} aria-pressed={isSelected} {...buttonProps} />
  );
}

interface FieldGroupProps {
  name: string;
  /** The path that the source note compares. The default is `name`. */
  sourcePath?: string;
  error?: string;
  children: ReactNode;
}

export function FieldGroup({ name, sourcePath, error, children }: FieldGroupProps): ReactNode {
  return (
    <fieldset className={styles.group}>
      <legend>{getFieldLabel(name)}</legend>
      {children}
      <FieldError message={error} />
      <SourceNote path={sourcePath ?? name} />
    </fieldset>
  );
}

export function FieldError({ message }: { message?: string }): ReactNode {
  return (
    message && (
      <p role="alert" className={styles.error}>
        {message}
      </p>
    )
  );
}
