import clsx from 'clsx';
import { ImageOff, LoaderCircle } from 'lucide-react';
import { useLayoutEffect, useRef, useState, type PointerEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Button } from '../../../components/ui/Button';

interface PageCanvasProps {
  url: string;
  label: string;
  /** 1 fits the whole page. */
  zoom: number;
  quarterTurns: number;
}

/** Touch and keyboard already scroll the viewport natively. */
function panWithMouse({ pointerType, buttons, currentTarget, movementX, movementY }: PointerEvent): void {
  if (pointerType === 'mouse' && buttons === 1) currentTarget.parentElement?.scrollBy(-movementX, -movementY);
}

export function PageCanvas({ url, label, zoom, quarterTurns }: PageCanvasProps) {
  const { t } = useTranslation();
  const viewportRef = useRef<HTMLDivElement>(null);
  const [imageRatio, setImageRatio] = useState<number | null>(null);
  const [hasFailed, setFailed] = useState(false);
  const isSideways = quarterTurns % 2 === 1;
  const aspectRatio = isSideways ? 1 / (imageRatio ?? 1) : (imageRatio ?? 1);

  useLayoutEffect(() => {
    const viewport = viewportRef.current;
    viewport?.scrollTo({ left: (viewport.scrollWidth - viewport.clientWidth) / 2 });
  }, [zoom, aspectRatio]);

  if (hasFailed) {
    return (
      <div className="grid grow place-items-center">
        <EmptyState
          icon={ImageOff}
          title={t('referrals.viewer.failed')}
          action={
            <Button variant="secondary" onClick={() => setFailed(false)}>
              {t('common.retry')}
            </Button>
          }
        />
      </div>
    );
  }

  return (
    <div
      ref={viewportRef}
      tabIndex={0}
      role="group"
      aria-label={label}
      className="flex min-h-0 grow basis-0 overflow-auto rounded-lg border border-line bg-neutral-tint [container-type:size]"
    >
      {/* A transform does not affect layout, so this box takes the rotated size and makes it scrollable. */}
      <div
        onPointerMove={panWithMouse}
        style={{ aspectRatio, width: `calc(${zoom} * min(100cqw, 100cqh * ${aspectRatio}))` }}
        className={clsx(
          'relative m-auto grid shrink-0 place-items-center overflow-hidden',
          zoom > 1 && 'cursor-grab',
        )}
      >
        {imageRatio === null && <LoaderCircle className="size-8 animate-spin text-muted" />}
        <img
          src={url}
          alt={label}
          draggable={false}
          onLoad={({ currentTarget }) =>
            setImageRatio(currentTarget.naturalWidth / currentTarget.naturalHeight)
          }
          onError={() => setFailed(true)}
          style={{ rotate: `${quarterTurns * 90}deg`, width: `${isSideways ? 100 / aspectRatio : 100}%` }}
          className="absolute top-1/2 left-1/2 max-w-none -translate-1/2 select-none"
        />
      </div>
    </div>
  );
}
