import {
  createColumnHelper,
  createSortedRowModel,
  functionalUpdate,
  rowSortingFeature,
  sortFn_alphanumeric,
  sortFn_basic,
  sortFn_text,
  tableFeatures,
  useTable,
  type ColumnDef,
  type ColumnHelper,
  type RowData,
  type SortingState,
} from '@tanstack/react-table';
import { ArrowDown, ArrowUp, ChevronsUpDown, SearchX } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../components/States';
import styles from './DataTable.module.css';

const features = tableFeatures({
  rowSortingFeature,
  sortedRowModel: createSortedRowModel(),
  sortFns: { alphanumeric: sortFn_alphanumeric, basic: sortFn_basic, text: sortFn_text },
});
const SORT_STYLES = {
  asc: { Icon: ArrowUp, ariaSort: 'ascending' },
  desc: { Icon: ArrowDown, ariaSort: 'descending' },
  none: { Icon: ChevronsUpDown, ariaSort: undefined },
} as const;

export function createTableHelper<Row extends RowData>(): ColumnHelper<typeof features, Row> {
  return createColumnHelper<typeof features, Row>();
}

interface DataTableProps<Row extends RowData> {
  label: string;
  /** Each header is a string. */
  columns: ColumnDef<typeof features, Row>[];
  rows: Row[];
  /** Given when the server sorts the rows. */
  serverSorting?: [SortingState, (sorting: SortingState) => void];
}

export function DataTable<Row extends RowData>({
  label,
  columns,
  rows,
  serverSorting,
}: DataTableProps<Row>): ReactNode {
  const localSorting = useState<SortingState>([]);
  const [sorting, setSorting] = serverSorting ?? localSorting;
  const table = useTable({
    features,
    columns,
    data: rows,
    manualSorting: Boolean(serverSorting),
    state: { sorting },
    onSortingChange: (updater) => setSorting(functionalUpdate(updater, sorting)),
  });
  if (rows.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="Nothing matches"
        text="Try fewer words or another filter."
      />
    );
  }
  return (
    <div className={styles.frame}>
      <table className={styles.table} aria-label={label}>
        <thead>
          <tr>
            {table.getFlatHeaders().map((header) => {
              const { Icon, ariaSort } = SORT_STYLES[header.column.getIsSorted() || 'none'];
              const title = <table.FlexRender header={header} />;
              return (
                <th key={header.id} scope="col" aria-sort={ariaSort}>
                  {header.column.getCanSort() ? (
                    <button type="button" onClick={header.column.getToggleSortingHandler()}>
                      {title}
                      <Icon size={14} />
                    </button>
                  ) : (
                    title
                  )}
                </th>
              );
            })}
          </tr>
        </thead>
        <tbody>
          {table.getRowModel().rows.map((row) => (
            <tr key={row.id}>
              {row.getAllCells().map((cell) => (
                <td key={cell.id}>
                  <table.FlexRender cell={cell} />
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
