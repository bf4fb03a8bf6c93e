import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { Toaster } from 'sonner';

const CLASS_NAMES = {
  toast:
    'flex w-full items-center gap-3 rounded-input border border-slate-700 bg-slate-800 px-4 py-3.5 font-sans text-sm text-white shadow-lg',
  icon: 'shrink-0 text-blue-300',
  error: 'border-danger! bg-danger-tint! text-danger! **:text-danger!',
};

/** Rendered outside the app's root, which an open dialog makes inert and hides from screen readers. */
export function ToastHost() {
  const { t } = useTranslation();
  return createPortal(
    <Toaster
      position="bottom-center"
      containerAriaLabel={t('shell.notifications')}
      toastOptions={{ unstyled: true, classNames: CLASS_NAMES }}
    />,
    document.body,
  );
}
