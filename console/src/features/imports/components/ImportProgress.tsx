import clsx from 'clsx';
import { useTranslation } from 'react-i18next';

interface ImportProgressProps {
  /** What the server does once the upload is complete. */
  phase: 'checking' | 'applying';
  uploadFraction: number;
}

export function ImportProgress({ phase, uploadFraction }: ImportProgressProps) {
  const { t } = useTranslation();
  const isUploading = uploadFraction < 1;
  const percent = Math.round(uploadFraction * 100);
  return (
    <div className="flex flex-col gap-2 py-4">
      <p className="flex justify-between gap-3 text-sm font-medium">
        <span role="status">{t(`imports.progress.${isUploading ? 'uploading' : phase}`)}</span>
        {isUploading && <span className="tabular-nums">{percent}%</span>}
      </p>
      <div
        role="progressbar"
        aria-label={t('imports.progress.label')}
        aria-valuenow={isUploading ? percent : undefined}
        className="h-2 overflow-hidden rounded-full bg-info-tint"
      >
        <div
          className={clsx(
            'h-full rounded-full bg-primary transition-[width]',
            !isUploading && 'motion-safe:animate-pulse',
          )}
          style={{ width: `${percent}%` }}
        />
      </div>
    </div>
  );
}
