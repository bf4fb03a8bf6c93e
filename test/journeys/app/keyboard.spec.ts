import type { Locator, Page } from '@playwright/test';
import { TEST_CARDS } from '../../../dev/gateway/testCards';
import { createEligibility } from '../../support/factories/accounts';
import { createOffer, createSlot } from '../../support/factories/catalogue';
import { getLatestCode } from '../../support/mail';
import { getFreeSlot } from '../support/appBooking';
import { getOfferCards } from '../support/appSearch';
import { expect, test } from '../support/appTest';
import { checkScreen } from '../support/checkScreen';
import { getButton, getVisibleText } from '../support/locators';

const MAX_TAB_PRESS_COUNT = 30;

async function focusWithTab(control: Locator): Promise<void> {
  await expect(control).toBeEnabled();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function activateControl(control: Locator): Promise<void> {
  await focusWithTab(control);
  await expect(control, 'focus indicator').not.toHaveCSS('outline-style', 'none');
  await control.page().keyboard.press('Enter');
}

async function typeText(input: Locator, text: string): Promise<void> {
  await focusWithTab(input);
  await input.page().keyboard.type(text);
}

function getInput(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name });
}

test('a new member activates, searches, books and pays by keyboard alone', async ({ page, stack, app }) => {
  const { cpf, work_email } = await createEligibility(stack);
  await createSlot(stack, (await createOffer(stack)).id);
  await app.open();

  await test.step('activate', async () => {
    await typeText(getInput(page, 'CPF'), cpf);
    await typeText(getInput(page, 'E-mail do trabalho'), `${work_email}\n`);
    const codeInput = getInput(page, 'Código de 6 dígitos');
    await codeInput.waitFor();
    await typeText(codeInput, `${getLatestCode(stack.inbox, work_email)}\n`);
    await typeText(getInput(page, 'Nome completo'), 'Marina Souza');
    await typeText(getInput(page, 'Data de nascimento'), '25031990');
    await typeText(getInput(page, 'Telefone'), '11987654321');
    await activateControl(getButton(page, /^Cidade/));
    await activateControl(page.getByRole('radio', { name: 'São Paulo, SP' }));
    await activateControl(getButton(page, 'Salvar e continuar'));
    await activateControl(getButton(page, 'Li e entendi'));
  });

  await test.step('search and book', async () => {
    await activateControl(getButton(page, /^Buscar consulta/));
    await typeText(page.getByRole('searchbox'), 'cardiologista\n');
    await focusWithTab(getOfferCards(page));
    await checkScreen(page, 'keyboard-focus');
    await page.keyboard.press('Enter');
    await activateControl(getFreeSlot(page));
    await activateControl(getButton(page, 'Agendar'));
    await activateControl(getButton(page, 'Ir para o pagamento'));
  });

  await test.step('pay', async () => {
    await activateControl(page.getByRole('radio', { name: '3×' }));
    const popupPromise = page.waitForEvent('popup');
    await activateControl(getButton(page, /^Pagar R\$/));
    const cardForm = await popupPromise;
    await typeText(cardForm.getByLabel('Número do cartão'), TEST_CARDS.approved.number);
    // The key is not released, since the app may have closed the form by then.
    await cardForm.keyboard.down('Enter');
  });

  await activateControl(getButton(page, 'Ver detalhes'));
  const booking = await stack.db('bookings').where({ status: 'confirmed' }).first();
  await expect(getVisibleText(page, String(booking?.voucher_code))).toBeVisible();
  expect(await stack.db('payments').pluck('instalments')).toEqual([3]);
});
