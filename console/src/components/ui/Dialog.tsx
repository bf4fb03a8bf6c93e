import { DialogPanel, DialogTitle, Dialog as HeadlessDialog } from '@headlessui/react';
import clsx from 'clsx';
import { X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

const SIZE_CLASSES = { md: 'max-w-lg', lg: 'max-w-2xl', xl: 'max-w-4xl' };

export interface DialogProps {
  title: string;
  onClose: () => void;
  size?: keyof typeof SIZE_CLASSES;
  children: ReactNode;
}

/** A modal dialog that is open while it is mounted. */
export function Dialog({ title, onClose, size = 'md', children }: DialogProps) {
  const { t } = useTranslation();
  return (
    <HeadlessDialog
      open
      onClose={() => onClose()}
      className="fixed inset-0 z-40 flex scroll-pb-24 overflow-y-auto bg-slate-900/70 p-2 outline-none sm:p-6"
    >
      <DialogPanel
        className={clsx(
          'relative m-auto flex w-full min-w-0 flex-col gap-4 rounded-card border border-line bg-card p-4 sm:p-6',
          SIZE_CLASSES[size],
        )}
      >
        <DialogTitle className="pr-10 font-heading text-xl font-semibold wrap-anywhere">{title}</DialogTitle>
        {children}
        <IconButton
          label={t('common.close')}
          icon={X}
          onClick={() => onClose()}
          className="absolute top-2 right-2 sm:top-4 sm:right-4"
        />
      </DialogPanel>
    </HeadlessDialog>
  );
}
