import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useEffect, useRef, type ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { SelectField, TextField } from '../../components/Field';
import { PAGE_SIZE } from '../queries';
import { useFilters } from '../useFilters';
import styles from './ListControls.module.css';

export function FilterBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <div role="search" className={styles.filters}>
      {children}
    </div>
  );
}

export function SearchFilter({ placeholder }: { placeholder: string }): ReactNode {
  const filters = useFilters();
  const search = filters.getValue('search');
  const inputRef = useRef<HTMLInputElement>(null);

  // The URL lags behind typing, so the input follows it only after a link or the back button.
  useEffect(() => {
    const input = inputRef.current;
    if (input && input !== document.activeElement) input.value = search;
  }, [search]);

  return (
    <TextField
      ref={inputRef}
      label="Search"
      type="search"
      placeholder={placeholder}
      maxLength={200}
      defaultValue={search}
      onChange={(event) => filters.setValues({ search: event.target.value })}
    />
  );
}

export interface ChoiceFilterProps {
  name: string;
  label: string;
  /** The label of the choice that applies while the URL has no value. */
  defaultLabel: string;
  choices: Record<string, string>;
}

export function ChoiceFilter({ name, label, defaultLabel, choices }: ChoiceFilterProps): ReactNode {
  const filters = useFilters();
  return (
    <SelectField
      label={label}
      value={filters.getValue(name)}
      onChange={(event) => filters.setValues({ [name]: event.target.value })}
    >
      <Options choices={{ '': defaultLabel, ...choices }} />
    </SelectField>
  );
}

export function Options({ choices }: { choices: Record<string, string> }): ReactNode {
  return Object.entries(choices).map(([value, label]) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));
}

/** Stays visible on a page past the end, which a resolved or deleted last row leaves behind. */
export function Pager({ totalCount }: { totalCount: number }): ReactNode {
  const { pageIndex, setPageIndex } = useFilters();
  const pageCount = Math.max(Math.ceil(totalCount / PAGE_SIZE), 1);
  if (pageCount === 1 && pageIndex === 0) return null;
  return (
    <nav className={styles.pager} aria-label="Pages">
      <IconButton
        icon={ChevronLeft}
        label="Previous page"
        disabled={pageIndex === 0}
        onClick={() => setPageIndex(Math.min(pageIndex, pageCount) - 1)}
      />
      <span className="muted small">
        Page {pageIndex + 1} of {pageCount}
      </span>
      <IconButton
        icon={ChevronRight}
        label="Next page"
        disabled={pageIndex + 1 >= pageCount}
        onClick={() => setPageIndex(pageIndex + 1)}
      />
    </nav>
  );
}
