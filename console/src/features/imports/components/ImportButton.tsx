import { Upload } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import type { ImportTarget } from '../api/importCalls';
import { ImportDialog } from './ImportDialog';

export function ImportButton(target: ImportTarget) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="secondary" icon={Upload} onClick={() => setIsOpen(true)}>
        {t(`imports.kinds.${target.kind}.title`)}
      </Button>
      {isOpen && <ImportDialog target={target} onClose={() => setIsOpen(false)} />}
    </>
  );
}
