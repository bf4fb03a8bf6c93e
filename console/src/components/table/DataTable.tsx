import type { PagedList } from '../../api/usePagedQuery';
import { EmptyState, type EmptyStateProps } from '../feedback/EmptyState';
import { QueryState } from '../feedback/QueryState';
import { Card } from '../ui/Card';
import { Pager } from './Pager';
import { Table, type TableProps } from './Table';

interface DataTableProps<Row> extends Omit<TableProps<Row>, 'rows'> {
  list: PagedList<Row>;
  empty: EmptyStateProps;
}

export function DataTable<Row>({ list, empty, ...tableProps }: DataTableProps<Row>) {
  const isLoadingPage = list.query.isPlaceholderData && list.query.isFetching;
  return (
    <Card className="relative">
      {isLoadingPage && (
        <div className="absolute inset-x-6 top-0 h-0.5 bg-primary motion-safe:animate-pulse" />
      )}
      <div aria-busy={isLoadingPage}>
        <QueryState query={list.query}>
          {({ data: rows }) =>
            rows.length > 0 ? <Table rows={rows} {...tableProps} /> : <EmptyState {...empty} />
          }
        </QueryState>
      </div>
      <Pager list={list} />
    </Card>
  );
}
