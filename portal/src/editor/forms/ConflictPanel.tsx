import isEqual from 'fast-deep-equal';
import { useEffect, useRef, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ChangeLine } from '../components/ChangeLine';
import { getChangeLabel, getChangePath, type ValueChange } from './changes';
import { describeValue } from './describeValue';

/** Shows what another editor saved while this form was open. */
export function ConflictPanel({ changes }: { changes: ValueChange[] }): ReactNode {
  const panelRef = useRef<HTMLElement>(null);
  useEffect(() => panelRef.current?.focus(), [changes]);
  return (
    <section ref={panelRef} tabIndex={-1} aria-label="Conflict">
      <Notice tone="warning">
        <div className="stack">
          <div className="stack tight">
            <h2>Not saved yet: another editor changed this</h2>
            <p>
              Your text is still in the form, and their other changes are now in it too. Check, then
              save again.
            </p>
          </div>
          <ul className="stack">
            {changes.map((change) => (
              <ConflictItem key={getChangePath(change)} change={change} />
            ))}
          </ul>
        </div>
      </Notice>
    </section>
  );
}

function ConflictItem({ change }: { change: ValueChange }): ReactNode {
  const path = getChangePath(change);
  const { setValue } = useFormContext();
  const ownValue: unknown = useWatch({ name: path });
  return (
    <li className="stack tight">
      <ChangeLine change={change} />
      {!isEqual(ownValue, change.after) && (
        <div className="row">
          <p>
            Saving replaces theirs with yours:{' '}
            <strong>{describeValue(change.name, ownValue)}</strong>
          </p>
          <Button
            variant="secondary"
            aria-label={`Use theirs: ${getChangeLabel(change)}`}
            onClick={() => setValue(path, change.after)}
          >
            Use theirs
          </Button>
        </div>
      )}
    </li>
  );
}
