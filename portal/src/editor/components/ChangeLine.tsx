import type { ReactNode } from 'react';
import { getChangeLabel, type ValueChange } from '../forms/changes';
import { describeValue } from '../forms/describeValue';
import styles from './ChangeLine.module.css';

export function ChangeLine({ change }: { change: ValueChange }): ReactNode {
  const hasValues = change.before != null || change.after != null;
  return (
    <p className={styles.line}>
      <strong>{getChangeLabel(change)}</strong>
      {hasValues ? (
        <span>
          <del>{describeValue(change.name, change.before)}</del> →{' '}
          <ins>{describeValue(change.name, change.after)}</ins>
        </span>
      ) : (
        <span className="muted">Changed</span>
      )}
    </p>
  );
}
