import { ChevronLeft, ChevronRight, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { SelectField, TextField } from '../../components/Field';
import { EmptyState } from '../../components/States';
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
  return (
    <TextField
      label="Search"
      type="search"
      placeholder={placeholder}
      maxLength={200}
      defaultValue={filters.getValue('search')}
      onChange={(event) => filters.setValues({ search: event.target.value })}
    />
  );
}

interface ChoiceFilterProps {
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

export function NoMatches(): ReactNode {
  return (
    <EmptyState icon={SearchX} title="Nothing matches" text="Try fewer words or another filter." />
  );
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
