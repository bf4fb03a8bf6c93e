import type { Review } from '@buriti/contracts/api/analyst';
import { groupFilesBySubmission, listPages } from '@buriti/contracts/rules/referralPages';
import { countPages } from '@buriti/contracts/rules/referrals';
import { staffReferralApi } from '@buriti/contracts/staff/referrals';
import clsx from 'clsx';
import { Download, RotateCw, ZoomIn, ZoomOut } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildApiUrl } from '../../../api/client';
import { useDownload } from '../../../api/useDownload';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { StatusBadge } from '../../../components/ui/StatusBadge';
import { useShortcut } from '../shortcuts';
import { PageCanvas } from './PageCanvas';

const ZOOM_STEP = 0.5;
const MAX_ZOOM = 5;

export function PageViewer({ review }: { review: Review }) {
  const { t } = useTranslation();
  const download = useDownload(staffReferralApi.getFile);
  const [pageIndex, setPageIndex] = useState(0);
  const [zoom, setZoom] = useState(1);
  const [turnsByPage, setTurnsByPage] = useState<Record<number, number>>({});

  const { latestFiles, earlierFiles } = groupFilesBySubmission(review);
  const latestPageCount = countPages(latestFiles);
  const pages = listPages(review.id, [...latestFiles, ...earlierFiles]);
  const page = pages[pageIndex];
  const quarterTurns = turnsByPage[pageIndex] ?? 0;

  const formatPageLabel = (index: number) =>
    t('referrals.viewer.page', { number: index + 1, total: pages.length });
  const zoomIn = () => setZoom(Math.min(zoom + ZOOM_STEP, MAX_ZOOM));
  const zoomOut = () => setZoom(Math.max(zoom - ZOOM_STEP, 1));
  const rotatePage = () => setTurnsByPage({ ...turnsByPage, [pageIndex]: (quarterTurns + 1) % 4 });

  useShortcut('zoomIn', zoomIn);
  useShortcut('zoomOut', zoomOut);
  useShortcut('rotate', rotatePage);
  useShortcut('previousPage', () => setPageIndex(Math.max(pageIndex - 1, 0)));
  useShortcut('nextPage', () => setPageIndex(Math.min(pageIndex + 1, pages.length - 1)));

  if (!page) return null;
  return (
    <Card
      title={formatPageLabel(pageIndex)}
      className="flex min-h-0 grow flex-col"
      actions={
        <>
          {pageIndex >= latestPageCount && (
            <StatusBadge tone="warning">{t('referrals.viewer.earlier')}</StatusBadge>
          )}
          <IconButton icon={ZoomOut} label={t('referrals.shortcuts.zoomOut')} onClick={zoomOut} />
          <IconButton icon={ZoomIn} label={t('referrals.shortcuts.zoomIn')} onClick={zoomIn} />
          <IconButton icon={RotateCw} label={t('referrals.shortcuts.rotate')} onClick={rotatePage} />
          <IconButton
            icon={Download}
            label={t('referrals.viewer.download')}
            onClick={() => download.mutate({ params: page })}
          />
        </>
      }
    >
      <div className="flex min-h-0 grow gap-2">
        {pages.length > 1 && (
          <div className="flex shrink-0 flex-col gap-2 overflow-y-auto p-1">
            {pages.map((params, index) => (
              <button
                key={index}
                type="button"
                aria-label={formatPageLabel(index)}
                aria-current={index === pageIndex}
                onClick={() => setPageIndex(index)}
                className="shrink-0 overflow-hidden rounded-lg border-2 border-line aria-[current=true]:border-primary"
              >
                <img
                  alt=""
                  src={buildApiUrl(staffReferralApi.getThumbnail, { params })}
                  className={clsx(
                    'h-14 w-11 object-cover object-top',
                    index >= latestPageCount && 'opacity-50',
                  )}
                />
              </button>
            ))}
          </div>
        )}
        <PageCanvas
          key={`${page.fileId}/${page.pageNumber}`}
          url={buildApiUrl(staffReferralApi.getPage, { params: page })}
          label={formatPageLabel(pageIndex)}
          zoom={zoom}
          quarterTurns={quarterTurns}
        />
      </div>
    </Card>
  );
}
