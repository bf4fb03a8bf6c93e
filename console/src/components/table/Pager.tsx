import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { PagedList } from '../../api/usePagedQuery';
import { Button } from '../ui/Button';

export function Pager<Row>({ list }: { list: PagedList<Row> }) {
  const { t } = useTranslation();
  if (!list.hasPreviousPage && !list.hasNextPage) return null;
  return (
    <div
      role="group"
      aria-label={t('common.paging.label')}
      className="flex justify-between gap-2 border-t border-line pt-3 sm:justify-end"
    >
      <Button
        variant="ghost"
        icon={ChevronLeft}
        disabled={!list.hasPreviousPage}
        onClick={list.goToPreviousPage}
      >
        {t('common.paging.previous')}
      </Button>
      <Button variant="ghost" disabled={!list.hasNextPage} onClick={list.goToNextPage}>
        {t('common.paging.next')}
        <ChevronRight className="size-4" />
      </Button>
    </div>
  );
}
