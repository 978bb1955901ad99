import { useQuery } from '@tanstack/react-query';
import type { Schemas } from '@vieiro/common/api/types';
import clsx from 'clsx';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../components/Button';
import { TextField } from '../../components/Field';
import { ErrorNotice } from '../../components/Notice';
import { getResourceTitleProps, RecordTitle } from '../components/RecordLink';
import { buildResourcesQuery } from '../queries';
import styles from './fields.module.css';

type Resource = Schemas['ResourceSummary'];

const RESULT_COUNT = 6;

interface ResourceInputProps {
  label: string;
  isRequired?: boolean;
  onSelect?: (resource: Resource) => void;
}

/** Edits the field `resource`: a search box, which the chosen resource replaces. */
export function ResourceInput({ label, isRequired, onSelect }: ResourceInputProps): ReactNode {
  const { field, fieldState } = useController<{ resource: Resource | null }, 'resource'>({
    name: 'resource',
    rules: { required: isRequired && 'Search for the place and choose it.' },
  });
  const [search, setSearch] = useState('');
  const isSearching = !field.value && search.trim() !== '';
  const results = useQuery({
    ...buildResourcesQuery({ search, pageSize: RESULT_COUNT }),
    enabled: isSearching,
  });

  // Choosing or clearing removes the focused control, so the focus moves to its replacement.
  const containerRef = useRef<HTMLDivElement>(null);
  const [changeCount, setChangeCount] = useState(0);
  useEffect(() => {
    if (changeCount > 0) containerRef.current?.querySelector<HTMLElement>('input, button')?.focus();
  }, [changeCount]);

  function selectResource(resource: Resource | null): void {
    field.onChange(resource);
    setChangeCount(changeCount + 1);
    if (resource) onSelect?.(resource);
  }

  if (field.value) {
    return (
      <div
        ref={containerRef}
        role="group"
        aria-label={label}
        className={clsx('row spread', styles.panel)}
      >
        <RecordTitle {...getResourceTitleProps(field.value)} />
        <Button variant="quiet" onClick={() => selectResource(null)}>
          Change
        </Button>
      </div>
    );
  }
  return (
    <div ref={containerRef} className="stack tight">
      <TextField
        ref={field.ref}
        type="search"
        label={label}
        placeholder="Search by name or town"
        maxLength={200}
        error={fieldState.error?.message}
        value={search}
        onChange={(event) => setSearch(event.target.value)}
        onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
      />
      {isSearching && <ErrorNotice error={results.error} />}
      {isSearching && results.data?.totalCount === 0 && (
        <p role="status" className="muted small">
          No place matches. Add it under Places first.
        </p>
      )}
      {isSearching && Boolean(results.data?.totalCount) && (
        <ul className={styles.results} aria-label="Matching places">
          {results.data?.items.map((resource) => (
            <li key={resource.id}>
              <button type="button" onClick={() => selectResource(resource)}>
                <RecordTitle {...getResourceTitleProps(resource)} />
              </button>
            </li>
          ))}
        </ul>
      )}
    </div>
  );
}
