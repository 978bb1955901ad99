import type { Schemas } from '@vieiro/common/api/types';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Badge, type BadgeProps } from '../components/Badge';
import { ChangeLine } from '../components/ChangeLine';
import { getChangePath, listFieldChanges } from '../forms/changes';
import { toScheduleValue } from '../forms/formValues';
import { countChanges } from './DraftSummary';
import styles from './publishing.module.css';

type ListChanges = Schemas['ListChanges'];
type ItemChange = Schemas['ItemChange'];

const COLLAPSED_ITEM_COUNT = 8;
const LISTS: Record<ListChanges['name'], { title: string; isEditable: boolean }> = {
  routes: { title: 'Routes', isEditable: true },
  stages: { title: 'Stages', isEditable: true },
  resources: { title: 'Places', isEditable: true },
  events: { title: 'Events', isEditable: true },
  municipalities: { title: 'Municipalities', isEditable: false },
  sources: { title: 'Sources', isEditable: false },
};
const KIND_BADGES: Record<ItemChange['kind'], BadgeProps> = {
  added: { tone: 'accent', children: 'Added' },
  changed: { children: 'Changed' },
  removed: { tone: 'danger', children: 'Removed' },
};

export function ChangeList({ changes }: { changes: ListChanges }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { name, addedIds, changedIds, removedIds } = changes;
  const items = isExpanded ? changes.items : changes.items.slice(0, COLLAPSED_ITEM_COUNT);
  const unlistedCount = countChanges(changes) - items.length;
  if (items.length === 0) return null;
  return (
    <Card
      title={LISTS[name].title}
      actions={
        <span className="muted small">
          {addedIds.length} added · {changedIds.length} changed · {removedIds.length} removed
        </span>
      }
    >
      <ul className={styles.rows}>
        {items.map(({ id, label, kind, fields }) => (
          <li key={id} className="stack tight">
            <div className="row spread">
              <strong>
                {LISTS[name].isEditable ? (
                  <Link to={`/editor/${name}/${id}`}>{label || id}</Link>
                ) : (
                  label
                )}
              </strong>
              <Badge {...KIND_BADGES[kind]} />
            </div>
            {fields.map((field) => (
              <FieldChangeLines key={field.name} {...field} />
            ))}
          </li>
        ))}
      </ul>
      {items.length < changes.items.length ? (
        <Button variant="quiet" onClick={() => setIsExpanded(true)}>
          Show more
        </Button>
      ) : (
        unlistedCount > 0 && (
          <p className="muted small">And {unlistedCount.toLocaleString('en')} more.</p>
        )
      )}
    </Card>
  );
}

function FieldChangeLines({ name, before, after }: Schemas['FieldChange']): ReactNode {
  // The server omits values that are too long to read, such as a track.
  if (before == null && after == null) return <ChangeLine change={{ name, before, after }} />;
  const toFormValue = (value: unknown): unknown =>
    name === 'schedule' ? toScheduleValue(value as Schemas['ScheduleRule'][] | null) : value;
  return listFieldChanges(name, toFormValue(before), toFormValue(after)).map((change) => (
    <ChangeLine key={getChangePath(change)} change={change} />
  ));
}
