import type { UseQueryResult } from '@tanstack/react-query';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { LinkButton } from '../../components/Button';
import { Page } from '../../components/Page';
import { EmptyState, QueryView, type EmptyStateProps } from '../../components/States';
import { ChoiceFilter, FilterBar, SearchFilter, type ChoiceFilterProps } from './ListControls';

interface ListPageProps<Data> {
  title: string;
  subtitle: string;
  /** Given when editors can create records. */
  createLabel?: string;
  searchPlaceholder: string;
  choiceFilters: ChoiceFilterProps[];
  /** Shown when the query returns an empty array. */
  emptyState?: EmptyStateProps;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** The heading, filters and states around a searchable list of records. */
export function ListPage<Data>({
  title,
  subtitle,
  createLabel,
  searchPlaceholder,
  choiceFilters,
  emptyState,
  query,
  children,
}: ListPageProps<Data>): ReactNode {
  const isEmpty = Array.isArray(query.data) && query.data.length === 0;
  const createLink = createLabel && (
    <LinkButton to="new" icon={Plus}>
      {createLabel}
    </LinkButton>
  );
  return (
    <Page title={title} subtitle={subtitle} actions={createLink}>
      <FilterBar>
        <SearchFilter placeholder={searchPlaceholder} />
        {choiceFilters.map((filter) => (
          <ChoiceFilter key={filter.name} {...filter} />
        ))}
      </FilterBar>
      {isEmpty && emptyState ? (
        <EmptyState {...emptyState} />
      ) : (
        <QueryView query={query}>{children}</QueryView>
      )}
    </Page>
  );
}
