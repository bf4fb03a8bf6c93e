import { EventEmitter, once } from 'node:events';
import type { Page } from '@playwright/test';
import { createDependant, createMember } from '../../support/factories/accounts';
import { createReferral } from '../../support/factories/referrals';
import { generatePdf } from '../../support/referralFiles';
import type { TestStack } from '../../support/stack';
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

/** Drops the connection during the second upload, before or after the server has stored the file. */
async function dropSecondUpload(page: Page, lostPart: 'request' | 'response'): Promise<void> {
  const session = await page.context().newCDPSession(page);
  let uploadCount = 0;
  session.on('Fetch.requestPaused', ({ requestId, request }) => {
    const isDropped = request.method === 'POST' && ++uploadCount === 2;
    if (isDropped) void session.send('Fetch.failRequest', { requestId, errorReason: 'InternetDisconnected' });
    else void session.send('Fetch.continueRequest', { requestId });
  });
  // page.route cannot intercept a response, and route.fetch would resend the request without its file part.
  const requestStage = lostPart === 'request' ? 'Request' : 'Response';
  await session.send('Fetch.enable', { patterns: [{ urlPattern: '*/files', requestStage }] });
}

function gateStorageWrites({ context }: TestStack): () => void {
  const { storage } = context;
  const gate = new EventEmitter();
  const opened = once(gate, 'open');
  context.storage = {
    ...storage,
    writeFile: (key, content) => opened.then(() => storage.writeFile(key, content)),
  };
  return () => gate.emit('open');
}

async function reopenDraftAfterRestart(page: Page): Promise<void> {
  await page.reload();
  await openReferralList(page);
  await page.getByRole('button', { name: /Continuar rascunho/ }).click();
}

async function expectOneReferral(page: Page, stack: TestStack, expectedFileCount: number): Promise<void> {
  await expect(getVisibleText(page, 'Pedido recebido')).toBeVisible();
  expect(await stack.db('referrals').pluck('status')).toEqual(['submitted']);
  expect(await stack.db('referral_files')).toHaveLength(expectedFileCount);
}

/** Reads the browser stand-in's storage. */
function listDraftPhotoSizes(page: Page): Promise<number[][]> {
  return page.evaluate(async () => {
    const responses = await (await caches.open('referral-drafts')).matchAll();
    const bitmaps = await Promise.all(
      responses.map(async (response) => createImageBitmap(await response.blob())),
    );
    return bitmaps.map(({ width, height }) => [width, height]);
  });
}

for (const lostPart of ['request', 'response'] as const) {
  test(`a retry after a reload yields one referral with two files if the second ${lostPart} is lost`, async ({
    page,
    stack,
    app,
  }) => {
    await app.openSignedIn(await createMember(stack));
    await openSendReferral(page);
    await pickFiles(page, 'Galeria', [await generatePhotoFile(), await generatePhotoFile()]);
    await dropSecondUpload(page, lostPart);
    await sendDraft(page);
    await expect(page.getByRole('alert')).toContainText('Não foi possível concluir o envio');
    expect(await stack.db('referral_files')).toHaveLength(lostPart === 'request' ? 1 : 2);
    await checkScreen(page, 'send-referral-failed');

    await reopenDraftAfterRestart(page);
    await page.getByRole('button', { name: 'Tentar novamente' }).click();
    await expectOneReferral(page, stack, 2);
  });
}

test('a draft made offline survives a restart and is sent later', async ({ page, stack, app }) => {
  const member = await createMember(stack);
  const dependant = await createDependant(stack, member.id);
  await app.openSignedIn(member);
  await openSendReferral(page);
  await page.getByRole('radio', { name: 'Lia Souza' }).click();
  await app.setOffline(true);
  await page.getByRole('textbox', { name: 'Observação (opcional)' }).fill('Só à tarde.');
  await pickFiles(page, 'Câmera', [await generatePhotoFile()]);
  await expect(page.getByRole('button', { name: 'Remover Foto 1' })).toBeVisible();

  await reopenDraftAfterRestart(page);
  await expect(page.getByRole('button', { name: 'Enviar para análise' })).toBeDisabled();
  await checkScreen(page, 'send-referral-offline');

  await app.setOffline(false);
  await sendDraft(page);
  await expectOneReferral(page, stack, 1);
  expect(await stack.db('referrals').first()).toMatchObject({
    dependant_id: dependant.id,
    note: 'Só à tarde.',
  });
});

test('a refused PDF is named, and the rest is sent once it is removed', async ({
  page,
  stack,
  app,
  browserErrors,
}) => {
  const protectedPdf = {
    name: 'laudo.pdf',
    mimeType: 'application/pdf',
    buffer: await generatePdf(1, 'secret'),
  };
  await app.openSignedIn(await createMember(stack));
  await openSendReferral(page);
  await pickFiles(page, 'Arquivo', [await generatePhotoFile(), protectedPdf]);
  browserErrors.expectFailedRequest(/\/files$/);
  await sendDraft(page);
  await expect(page.getByRole('alert')).toContainText('O PDF tem senha');
  await checkScreen(page, 'send-referral-refused');

  await page.getByRole('button', { name: 'Remover laudo.pdf' }).click();
  await page.getByRole('button', { name: 'Tentar novamente' }).click();
  await expectOneReferral(page, stack, 1);
});

test('sending shows its progress, and continues after leaving the screen', async ({ page, stack, app }) => {
  const member = await createMember(stack);
  await createReferral(stack, member);
  await app.openSignedIn(member);
  await openReferralList(page);
  await openSendReferral(page);
  await pickFiles(page, 'Galeria', [await generatePhotoFile(), await generatePhotoFile()]);

  // Blocks the server after it has received the whole first photo.
  const openGate = gateStorageWrites(stack);
  await sendDraft(page);
  await expect(getVisibleText(page, 'Enviando 1 de 2 · 50%')).toBeVisible();
  await checkScreen(page, 'send-referral-progress');
  await page.getByRole('button', { name: 'Voltar' }).click();
  await expect(getVisibleText(page, 'Enviando, 50%')).toBeVisible();
  await checkScreen(page, 'referrals');
  openGate();
  await expect(page.getByRole('button', { name: /2 fotos.*Enviado/ })).toBeVisible();
});

test('a photo is resized to 1600 px before it is stored', async ({ page, stack, app }) => {
  await app.openSignedIn(await createMember(stack));
  await openSendReferral(page);
  await pickFiles(page, 'Câmera', [await generatePhotoFile(1500, 2000)]);
  await expect.poll(() => listDraftPhotoSizes(page)).toEqual([[1200, 1600]]);
});
