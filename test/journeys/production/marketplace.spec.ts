import { expect } from '@playwright/test';
import { readSheet } from 'read-excel-file/node';
import { generatePdf } from '../../support/referralFiles';
import { activateMember } from '../support/activateMember';
import {
  bookFreeSlot,
  CARDIOLOGY,
  continueToCheckout,
  openBookingDetail,
  payAndConfirm,
} from '../support/appBooking';
import { generatePhotoFile, openSendReferral, pickFiles, sendDraft } from '../support/appReferrals';
import { addWeeklyPattern, scanVoucher } from '../support/consoleProvider';
import { getButton, getVisibleText } from '../support/locators';
import { addEmployer, addOffer, addProvider, addStaffUser } from './adminSteps';
import { test } from './productionTest';

const EMPLOYEE = { cpf: '529.982.247-25', work_email: 'marina@jequitiba.example' };

test.use({ viewport: { width: 390, height: 844 } });

test('the marketplace runs from an empty database on the production build', async ({
  page,
  app,
  production,
  signInStaff,
}) => {
  test.slow();

  await test.step('the first admin adds an employer, a provider, an offer and staff', async () => {
    await production.runAdminCommand('add-staff', 'admin@buriti.example', '--role', 'admin');
    const admin = await signInStaff('admin@buriti.example');
    await addEmployer(admin);
    await addProvider(admin);
    await addOffer(admin);
    await addStaffUser(admin, 'employer@buriti.example', 'employer', 'Empresa');
    await addStaffUser(admin, 'provider@buriti.example', 'provider', 'Prestador');
    for (const role of ['analyst', 'support', 'finance'])
      await addStaffUser(admin, `${role}@buriti.example`, role);
  });

  await test.step('the employer imports its list', async () => {
    const employerPage = (await signInStaff('employer@buriti.example')).page;
    await getButton(employerPage, 'Importar lista').first().click();
    const buffer = Buffer.from(`CPF;E-mail\r\n${EMPLOYEE.cpf};${EMPLOYEE.work_email}\r\n`);
    await employerPage
      .getByLabel('Arraste a planilha')
      .setInputFiles({ name: 'lista.csv', mimeType: 'text/csv', buffer });
    await employerPage
      .getByRole('dialog')
      .getByRole('button', { name: /^Importar/ })
      .click();
    await expect(employerPage.locator('main table')).toContainText(EMPLOYEE.work_email);
  });

  const provider = await signInStaff('provider@buriti.example');
  await test.step('the provider opens slots', async () => {
    await provider.page.getByRole('link', { name: 'Agenda' }).click();
    await addWeeklyPattern(provider, CARDIOLOGY);
  });

  await test.step('a member activates and sends a referral', async () => {
    await app.open();
    await activateMember(page, production.inbox, EMPLOYEE);
    await openSendReferral(page);
    await pickFiles(page, 'Galeria', [await generatePhotoFile()]);
    await pickFiles(page, 'Arquivo', [
      { name: 'exames.pdf', mimeType: 'application/pdf', buffer: await generatePdf(1) },
    ]);
    await sendDraft(page);
    await expect(page.getByRole('button', { name: /^Abrir página/ })).toHaveCount(2);
  });

  await test.step('an analyst attaches the offer', async () => {
    const analystPage = (await signInStaff('analyst@buriti.example')).page;
    await getButton(analystPage, /^Assumir o próximo/).click();
    await getButton(analystPage, 'Página 2 de 2').click();
    await expect(analystPage.getByRole('img', { name: 'Página 2 de 2' })).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
    await analystPage.getByRole('searchbox').fill('cardiologista');
    await analystPage.getByRole('checkbox', { name: CARDIOLOGY }).click();
    await getButton(analystPage, /^Enviar e abrir o próximo/).click();
  });

  const voucherCode = await test.step('the member books the option and pays in 6×', async () => {
    await getButton(page, new RegExp(`^${CARDIOLOGY}`)).click();
    // The second day, because a slot of the first may be about to start.
    await page.getByRole('radiogroup', { name: 'Dia' }).getByRole('radio').nth(1).click();
    await bookFreeSlot(page);
    await continueToCheckout(page);
    await page.getByRole('radio', { name: '6×', exact: true }).click();
    await payAndConfirm(page);
    const code = await page.getByRole('heading', { name: /^Voucher/ }).innerText();
    await getButton(page, 'Concluir').click();
    return code;
  });

  await test.step('support answers the member', async () => {
    await page.getByRole('tab', { name: 'Suporte' }).click();
    await page.getByRole('textbox', { name: 'Mensagem' }).fill('Preciso levar documento?');
    await getButton(page, 'Enviar').click();
    const supportPage = (await signInStaff('support@buriti.example')).page;
    await supportPage.getByRole('link', { name: 'Abrir conversa com Marina Souza' }).click();
    await supportPage.getByRole('textbox', { name: 'Resposta' }).fill('Sim, um documento com foto.');
    await supportPage.keyboard.press('Enter');
    await expect(getVisibleText(page, 'Sim, um documento com foto.')).toBeVisible();
  });

  await test.step('the provider completes the voucher', async () => {
    await openBookingDetail(page);
    await provider.page.getByRole('link', { name: 'Recepção' }).click();
    await scanVoucher(provider.page, voucherCode);
    await getButton(provider.page, 'Concluir atendimento').click();
    await expect(getVisibleText(page, 'Atendimento realizado')).toBeVisible();
  });

  await test.step('finance exports the payment', async () => {
    const financePage = (await signInStaff('finance@buriti.example')).page;
    const downloadPromise = financePage.waitForEvent('download');
    await getButton(financePage, 'Exportar planilha').click();
    const [, row] = await readSheet(await (await downloadPromise).path());
    expect(row).toEqual(expect.arrayContaining(['Marina Souza', EMPLOYEE.cpf, 60, 6, 'Aprovado']));
  });
});
