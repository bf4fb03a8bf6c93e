import { staffReferralApi } from '@buriti/contracts/staff/referrals';
import { createMember } from '../../support/factories/accounts';
import { createOffer, createProvider, createSlot } from '../../support/factories/catalogue';
import { answerReferral, createReferral, getReferral } from '../../support/factories/referrals';
import { createStaff } from '../../support/factories/staff';
import { generateJpeg, generatePdf } from '../../support/referralFiles';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/consoleTest';

test('an analyst works through the queue by keyboard', async ({ page, stack, staffConsole }) => {
  const provider = await createProvider(stack, {
    name: 'Clínica Rio Negro',
    neighbourhood: 'Centro',
    city: 'Manaus, AM',
  });
  const localOffer = await createOffer(stack, { provider_id: provider.id });
  await createSlot(stack, localOffer.id);
  await createOffer(stack, {
    provider_id: provider.id,
    name: 'Hemograma completo',
    category: 'lab',
    walk_in: true,
  });
  await createOffer(stack, { member_price_cents: 1000 });
  const firstMember = await createMember(stack, { name: 'Otávio Ramos', city: 'Manaus, AM' });
  const secondMember = await createMember(stack, { name: 'Célia Moura', city: 'Recife, PE' });
  const first = await createReferral(stack, firstMember, {
    files: [await generateJpeg(), await generatePdf(2)],
    note: 'Prefiro de manhã.',
  });
  const second = await createReferral(stack, secondMember);

  await staffConsole.openSignedIn(await createStaff(stack, 'analyst'));
  await expect(page.getByRole('row').nth(1)).toContainText(
    /Otávio R\..*Manaus, AM.*1 foto \+ PDF, 2 páginas/,
  );
  await checkScreen(page, 'console-referral-queue');

  await page.keyboard.press('Alt+A');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await page.keyboard.type('cardiologista');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await checkScreen(page, 'console-referral-review');
  await page.keyboard.press('Control+Enter');

  await expect(page.getByRole('heading', { name: 'Célia Moura' })).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.press('Alt+S');
  await page.keyboard.press('Alt+M');
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('A foto está escura.');
  await page.keyboard.press('Control+Enter');

  await expect(page.getByText('A fila está vazia')).toBeVisible();
  expect(await getReferral(firstMember, first.id)).toMatchObject({
    status: 'options_ready',
    matchedOfferIds: [localOffer.id],
  });
  expect(await getReferral(secondMember, second.id)).toMatchObject({
    status: 'unclear',
    analystNote: 'A foto está escura.',
  });
});

test('the viewer pages through a PDF, zooms, rotates and downloads it', async ({
  page,
  stack,
  staffConsole,
}) => {
  const { id } = await createReferral(stack, await createMember(stack), { files: [await generatePdf(2)] });
  await staffConsole.openSignedIn(await createStaff(stack, 'analyst'), `/referrals/${id}`);
  await expect(page.getByRole('img', { name: 'Página 1 de 2' })).toBeVisible();

  await page.keyboard.press('Alt+K');
  const image = page.getByRole('img', { name: 'Página 2 de 2' });
  const measureImage = async () => (await image.boundingBox()) ?? { width: 0, height: 0 };
  const measureRatio = () => measureImage().then(({ width, height }) => width / height);
  await expect.poll(measureRatio).toBeCloseTo(Math.SQRT1_2, 1);
  await page.keyboard.press('Alt+R');
  await expect.poll(measureRatio).toBeCloseTo(Math.SQRT2, 1);
  await checkScreen(page, 'console-referral-unclaimed');

  const fittedSize = await measureImage();
  await page.keyboard.press('Alt+Z');
  await expect.poll(async () => (await measureImage()).width / fittedSize.width).toBeCloseTo(1.5, 1);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Baixar arquivo' }).click();
  expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
});

test('a new referral appears in an open queue', async ({ page, stack, staffConsole }) => {
  await staffConsole.openSignedIn(await createStaff(stack, 'analyst'));
  await expect(page.getByText('A fila está vazia')).toBeVisible();
  await createReferral(stack, await createMember(stack));
  await expect(page.getByRole('link', { name: 'Abrir pedido de Marina S.' })).toBeVisible();
});

test('an analyst is told when another has claimed the referral first', async ({
  page,
  stack,
  staffConsole,
  browserErrors,
}) => {
  const { id } = await createReferral(stack, await createMember(stack));
  await staffConsole.openSignedIn(await createStaff(stack, 'analyst'), `/referrals/${id}`);
  const claimButton = page.getByRole('button', { name: 'Assumir pedido' });
  await expect(claimButton).toBeVisible();
  await (await createStaff(stack, 'analyst')).api.call(staffReferralApi.claimReferral, { params: { id } });

  browserErrors.expectFailedRequest(/\/claim$/);
  await claimButton.click();
  await expect(page.getByText('Com outro analista')).toBeVisible();
});

test('an incomplete answer is neither sent nor lost', async ({ page, stack, staffConsole }) => {
  await createReferral(stack, await createMember(stack));
  await staffConsole.openSignedIn(await createStaff(stack, 'analyst'));
  await page.getByRole('button', { name: 'Assumir o próximo' }).click();
  await page.getByRole('textbox').fill('Veja as opções.');
  await page.getByRole('button', { name: 'Enviar e abrir o próximo' }).click();
  await expect(page.getByText('Anexe de 1 a 30 ofertas.')).toBeVisible();

  await page.getByRole('link', { name: 'Voltar' }).click();
  await page.getByRole('button', { name: 'Continuar respondendo' }).click();
  await expect(page.getByRole('textbox')).toHaveValue('Veja as opções.');
});

test('an analyst closes an answered referral', async ({ page, stack, staffConsole }) => {
  const member = await createMember(stack);
  const { id } = await createReferral(stack, member);
  await answerReferral(stack, id, {
    status: 'options_ready',
    offerIds: [(await createOffer(stack)).id],
    note: 'Perto do metrô.',
  });
  await staffConsole.openSignedIn(await createStaff(stack, 'analyst'));
  await page.getByRole('link', { name: 'Respondidos' }).click();
  await page.getByRole('link', { name: 'Abrir pedido de Marina S.' }).click();
  await expect(page.getByText('Perto do metrô.')).toBeVisible();
  await checkScreen(page, 'console-referral-answered');

  await page.getByRole('button', { name: 'Encerrar pedido' }).click();
  await page.locator('[aria-modal]').getByRole('button', { name: 'Encerrar pedido' }).click();
  await expect(page.getByText('Pedido encerrado.')).toBeVisible();
  expect(await getReferral(member, id)).toMatchObject({ status: 'closed' });
});
