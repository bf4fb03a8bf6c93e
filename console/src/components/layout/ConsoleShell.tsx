import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration, useNavigation } from 'react-router';
import { useLiveEvents } from '../../api/useLiveEvents';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from '../feedback/Notice';
import { Sidebar } from './Sidebar';
import { TopBar } from './TopBar';

export function ConsoleShell() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isNavigating = useNavigation().state !== 'idle';
  const mainRef = useRef<HTMLElement>(null);
  useLiveEvents();

  return (
    <div className="min-h-dvh lg:pl-64">
      <a
        href="#main"
        onClick={(event) => {
          event.preventDefault();
          mainRef.current?.focus();
        }}
        className="fixed top-3 left-3 z-50 rounded-button bg-primary px-5 py-3 font-medium text-on-primary not-focus:sr-only"
      >
        {t('shell.skipToContent')}
      </a>
      {isNavigating && (
        <div className="fixed inset-x-0 top-0 z-50 h-1 bg-blue-500 motion-safe:animate-pulse" />
      )}
      <aside aria-label={t('shell.menu')} className="fixed inset-y-0 left-0 hidden w-64 lg:block">
        <Sidebar />
      </aside>
      <TopBar />
      <main
        id="main"
        ref={mainRef}
        tabIndex={-1}
        className="mx-auto flex max-w-400 flex-col gap-5 p-4 outline-none sm:p-7"
      >
        {!isOnline && <Notice tone="warning">{t('shell.offline')}</Notice>}
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
