import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../crashReporter';
import { scrubEvent } from './scrubEvent';

/** Without a `dsn` Sentry is not initialized, and its capture functions do nothing. */
export function createSentryReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      // Automatic breadcrumbs hold URLs and the labels of tapped elements. The native SDKs attach their own
      // to native crashes, which never pass through beforeSend, so they are not collected at all.
      maxBreadcrumbs: 0,
      beforeSend: scrubEvent,
    });
  }

  return {
    reportError(error) {
      Sentry.captureException(error);
    },
    reportFailedCall({ route, code, status }) {
      Sentry.captureMessage(`${route} failed with code ${code}`, {
        level: status === undefined ? 'warning' : 'error',
        tags: { route, code, status },
        fingerprint: [route, code],
      });
    },
    setScreenName(name) {
      Sentry.setTag('screen', name);
    },
  };
}
