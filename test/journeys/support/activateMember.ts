import type { Page } from '@playwright/test';
import type { SmtpInbox } from '../../../dev/inbox/smtpInbox';
import { getLatestCode } from '../../support/mail';
import { fillProfile, submitCode, submitCredentials } from './appActivation';

/** Goes from the Activation screen to Home as a new member. */
export async function activateMember(
  page: Page,
  inbox: SmtpInbox,
  row: { cpf: string; work_email: string },
): Promise<void> {
  await submitCredentials(page, row.cpf, row.work_email);
  await submitCode(page, () => getLatestCode(inbox, row.work_email));
  await fillProfile(page);
  await page.getByRole('button', { name: 'Salvar e continuar' }).click();
  await page.getByRole('button', { name: 'Li e entendi' }).click();
  await page.getByRole('tablist').waitFor();
}
