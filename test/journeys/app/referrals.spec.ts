import { createDependant, createMember } from '../../support/factories/accounts';
import { createOffer, createProvider, createSlot } from '../../support/factories/catalogue';
import { answerReferral, createReferral, getReferral } from '../../support/factories/referrals';
import { generatePdf } from '../../support/referralFiles';
import {
  generatePhotoFile,
  openReferralList,
  openSendReferral,
  pickFiles,
  sendDraft,
} from '../support/appReferrals';
import { expect, test } from '../support/appTest';
import { checkScreen } from '../support/checkScreen';
import { getVisibleText } from '../support/locators';

test('check 9: referral flow', async ({ page, stack, app, createPhone }) => {
  test.slow();
  const providerNames = ['Clínica Aroeira', 'Centro Médico Jatobá'];
  for (const name of providerNames) {
    const provider = await createProvider(stack, { name });
    const offer = await createOffer(stack, {
      provider_id: provider.id,
      description: `Atendimento em ${name}.`,
    });
    await createSlot(stack, offer.id);
  }

  await test.step('the member uploads two photos', async () => {
    await app.openSignedIn(await createMember(stack));
    await openReferralList(page);
    await expect(getVisibleText(page, 'Nenhum pedido enviado')).toBeVisible();
    await checkScreen(page, 'referrals-empty');
    await openSendReferral(page);
    await pickFiles(page, 'Câmera', [await generatePhotoFile()]);
    await pickFiles(page, 'Galeria', [await generatePhotoFile()]);
    await expect(page.getByRole('button', { name: 'Remover Foto 2' })).toBeVisible();
    await checkScreen(page, 'send-referral');
    await page.getByRole('textbox', { name: 'Observação (opcional)' }).fill('Prefiro de manhã.');
    await sendDraft(page);
    await expect(getVisibleText(page, /^Enviado$/)).toBeVisible();
    await expect(page.getByRole('button', { name: /^Abrir página/ })).toHaveCount(2);
    await checkScreen(page, 'referral-submitted');
  });

  await test.step('the analyst attaches two offers', async () => {
    const analystApp = await createPhone();
    const analystPage = analystApp.page;
    await analystApp.openSignedIn(await createMember(stack, { role: 'analyst', name: 'Rita Alves' }));
    await analystPage.getByRole('button', { name: /^Fila de análise/ }).click();
    const entry = analystPage.getByRole('button', { name: /Marina S\..*2 fotos/ });
    await expect(entry).toBeVisible();
    await checkScreen(analystPage, 'analyst-queue');
    await entry.click();
    await analystPage.getByRole('button', { name: 'Assumir pedido' }).click();
    await expect(getVisibleText(page, /^Em análise$/)).toBeVisible();

    await analystPage.getByRole('button', { name: 'Buscar ofertas' }).click();
    const sheet = analystPage.getByRole('dialog');
    await sheet.getByRole('searchbox').fill('cardiologista');
    for (const name of providerNames) await sheet.getByRole('checkbox', { name }).click();
    await checkScreen(analystPage, 'analyst-search');
    await sheet.getByRole('button', { name: 'Fechar' }).click();
    await analystPage.getByRole('textbox').fill('As duas ficam perto do metrô.');
    await checkScreen(analystPage, 'analyst-review');
    await analystPage.getByRole('button', { name: 'Enviar resposta' }).click();
    await expect(getVisibleText(analystPage, 'A fila está vazia')).toBeVisible();
  });

  await test.step('both offers open for the member', async () => {
    await expect(getVisibleText(page, 'Opções prontas')).toBeVisible();
    await checkScreen(page, 'referral-options');
    for (const name of providerNames) {
      await page.getByRole('button', { name }).click();
      await expect(getVisibleText(page, `Atendimento em ${name}.`)).toBeVisible();
      await page.getByRole('button', { name: 'Voltar' }).click();
    }
  });
});

test('an unclear answer arrives live, and new pages resubmit the referral', async ({ page, stack, app }) => {
  const member = await createMember(stack);
  const { id } = await createReferral(stack, member);
  await app.openSignedIn(member);
  await openReferralList(page);
  await page.getByRole('button', { name: /Marina Souza.*Enviado/ }).click();
  await expect(getVisibleText(page, 'Pedido recebido')).toBeVisible();

  await answerReferral(stack, id, { status: 'unclear', note: 'A assinatura do médico ficou cortada.' });
  await expect(getVisibleText(page, 'A assinatura do médico ficou cortada.')).toBeVisible();
  await checkScreen(page, 'referral-unclear');

  await page.getByRole('button', { name: 'Enviar novas páginas' }).click();
  await pickFiles(page, 'Arquivo', [
    { name: 'pedido.pdf', mimeType: 'application/pdf', buffer: await generatePdf(2) },
  ]);
  await expect(page.getByRole('button', { name: 'Remover pedido.pdf' })).toBeVisible();
  await checkScreen(page, 'send-new-pages');
  await sendDraft(page);
  await expect(getVisibleText(page, 'Novas páginas recebidas')).toBeVisible();
  expect(await getReferral(member, id)).toMatchObject({
    status: 'submitted',
    files: [{ pageCount: 1 }, { pageCount: 2 }],
  });
});

test('a PDF page can be zoomed', async ({ page, stack, app }) => {
  const member = await createMember(stack);
  await createReferral(stack, member, { files: [await generatePdf(2)] });
  await app.openSignedIn(member);
  await openReferralList(page);
  await page.getByRole('button', { name: /PDF, 2 páginas/ }).click();
  await page.getByRole('button', { name: 'Abrir página 1' }).click();
  await page.getByRole('button', { name: 'Próxima página' }).click();

  const image = page.getByRole('img', { name: 'Página 2 de 2' });
  await expect(image).toBeVisible();
  await checkScreen(page, 'referral-viewer');
  const measureWidth = async () => (await image.boundingBox())?.width ?? 0;
  const fittedWidth = await measureWidth();
  await page.getByRole('button', { name: 'Ampliar' }).click();
  await expect.poll(measureWidth).toBeCloseTo(2 * fittedWidth, 0);
});

test('a matched offer carries the patient into Booking', async ({ page, stack, app }) => {
  const member = await createMember(stack);
  const dependant = await createDependant(stack, member.id);
  const offer = await createOffer(stack);
  await createSlot(stack, offer.id);
  const { id } = await createReferral(stack, member, { dependantId: dependant.id });
  await answerReferral(stack, id, { status: 'options_ready', offerIds: [offer.id] });

  await app.openSignedIn(member);
  await openReferralList(page);
  await page.getByRole('button', { name: /Lia Souza.*Opções prontas/ }).click();
  await page.getByRole('button', { name: offer.name }).click();
  await page.getByRole('button', { name: 'Agendar' }).click();
  await expect(page.getByRole('radio', { name: 'Lia Souza' })).toBeChecked();
});
