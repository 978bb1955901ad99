import isEqual from 'fast-deep-equal';
import { Undo2 } from 'lucide-react';
import { createContext, use, type ReactNode } from 'react';
import { get, useFormContext, useWatch } from 'react-hook-form';
import { IconButton } from '../../components/Button';
import { getFieldLabel } from '../labels';
import type { FormValues } from './changes';
import { describeValue } from './describeValue';
import styles from './fields.module.css';

export const SourceValuesContext = createContext<FormValues>({});

/** Marks the value at `path` as a correction, and offers the source's value. */
export function SourceNote({ path }: { path: string }): ReactNode {
  const sourceValue: unknown = get(use(SourceValuesContext), path);
  const value: unknown = useWatch({ name: path });
  const { setValue, clearErrors, setFocus } = useFormContext();
  if (sourceValue === undefined || isEqual(value, sourceValue)) return null;

  const [name = path] = path.split('.');
  function restoreSourceValue(): void {
    setValue(path, sourceValue);
    clearErrors(name);
    setFocus(name);
  }
  return (
    <div className={styles.sourceNote}>
      <p>
        <strong>Correction.</strong> The source says: {describeValue(name, sourceValue)}
      </p>
      <IconButton
        icon={Undo2}
        label={`Use the source value: ${getFieldLabel(name)}`}
        onClick={restoreSourceValue}
      />
    </div>
  );
}
