import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@buriti/contracts/staff/importColumns';
import clsx from 'clsx';
import { FileUp } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/ui/IconTile';
import { useFormat } from '../../../hooks/useFormat';

export function FileDropZone({ onSelect }: { onSelect: (file: File) => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [isDraggedOver, setIsDraggedOver] = useState(false);
  return (
    <label
      className={clsx(
        'relative flex flex-col items-center gap-2 rounded-card border-2 border-dashed px-4 py-8 text-center outline-offset-2 outline-primary hover:border-primary has-focus-visible:outline-2',
        isDraggedOver ? 'border-primary bg-info-tint' : 'border-line bg-page',
      )}
    >
      <IconTile icon={FileUp} size="lg" />
      <span className="font-heading font-semibold">{t('imports.file.choose')}</span>
      <span className="text-sm text-muted">
        {t('imports.file.limits', { megabytes: MAX_IMPORT_MEGABYTES, rows: formatNumber(MAX_IMPORT_ROWS) })}
      </span>
      {/* The transparent input covers the zone, so the browser handles both clicks and drops. */}
      <input
        type="file"
        accept=".csv,.tsv,.txt,.xlsx"
        className="absolute inset-0 size-full cursor-pointer opacity-0"
        onDragEnter={() => setIsDraggedOver(true)}
        onDragLeave={() => setIsDraggedOver(false)}
        onDrop={() => setIsDraggedOver(false)}
        onChange={(event) => {
          const file = event.target.files?.[0];
          if (file) onSelect(file);
        }}
      />
    </label>
  );
}
