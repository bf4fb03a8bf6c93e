import { CloseButton, Dialog, DialogBackdrop, DialogPanel } from '@headlessui/react';
import { Menu, X } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sidebar } from './Sidebar';
import { Wordmark } from './Wordmark';

const BUTTON_CLASSES =
  'grid size-11 place-items-center rounded-full text-white hover:bg-white/10 focus-visible:outline-blue-300 active:bg-white/20';

/** Replaces the sidebar on narrow screens, and opens it as a drawer. */
export function TopBar() {
  const { t } = useTranslation();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);

  return (
    <header className="flex items-center gap-2 bg-linear-to-r from-slate-900 to-slate-800 px-2 py-2 sm:px-4 lg:hidden">
      <button
        type="button"
        aria-label={t('shell.openMenu')}
        onClick={() => setIsDrawerOpen(true)}
        className={BUTTON_CLASSES}
      >
        <Menu className="size-6" />
      </button>
      <Wordmark />
      <Dialog
        open={isDrawerOpen}
        onClose={setIsDrawerOpen}
        aria-label={t('shell.menu')}
        className="fixed inset-0 z-40"
      >
        <DialogBackdrop className="fixed inset-0 bg-slate-900/60" />
        <DialogPanel
          transition
          className="fixed inset-y-0 left-0 w-64 data-closed:-translate-x-full motion-safe:transition"
        >
          <CloseButton aria-label={t('common.close')} className={`absolute top-4 right-2 ${BUTTON_CLASSES}`}>
            <X className="size-6" />
          </CloseButton>
          <Sidebar onNavigate={() => setIsDrawerOpen(false)} />
        </DialogPanel>
      </Dialog>
    </header>
  );
}
