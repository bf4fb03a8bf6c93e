import type { DeletionPreview } from '@buriti/contracts/api/account';
import type { ErrorCode } from '@buriti/contracts/errors';
import type { Language } from '@buriti/contracts/fields';
import { formatMoney } from '@buriti/contracts/rules/money';
import { Eta } from 'eta';
import type { AppError } from '../../errors';
import type { DeletionGrant } from '../../services/account/webDeletion';
import { DELETION_PAGE_TEMPLATES } from './markup';
import { DELETION_PAGE_TEXTS } from './texts';

export type DeletionStep =
  | { name: 'credentials' | 'code' | 'done' }
  | { name: 'preview'; preview: DeletionPreview; grant: DeletionGrant };

interface DeletionPage {
  language: Language;
  step: DeletionStep;
  /** The submitted values, which fill the form again. */
  form: Record<string, string>;
  error?: AppError;
}

const eta = new Eta();
for (const [name, template] of Object.entries(DELETION_PAGE_TEMPLATES)) eta.loadTemplate(name, template);

/** `startsAt` carries the provider's offset. Reading its wall clock as UTC formats it without a shift. */
function formatVisitTime(startsAt: string, language: Language): string {
  const wallClock = new Date(startsAt.replace(/[+-]\d\d:\d\d$/, 'Z'));
  return wallClock.toLocaleString(language, { dateStyle: 'medium', timeStyle: 'short', timeZone: 'UTC' });
}

export function renderDeletionPage(page: DeletionPage): string {
  const { language, error } = page;
  const texts = DELETION_PAGE_TEXTS[language];
  const errorMessages: Partial<Record<ErrorCode, string>> = texts.errors;
  return eta.render('@page', {
    ...page,
    texts,
    errorMessage: error && (errorMessages[error.code] ?? texts.unavailable),
    formatMoney: (cents: number) => formatMoney(cents, language),
    formatVisitTime: (startsAt: string) => formatVisitTime(startsAt, language),
  });
}
