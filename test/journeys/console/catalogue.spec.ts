import { createOffer, createProvider } from '../../support/factories/catalogue';
import { createStaff, type TestStaff } from '../../support/factories/staff';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/consoleTest';

const SURGERY_TYPE = { code: 'HRN-9', name: 'Hernioplastia robótica' };
let admin: TestStaff;

test.beforeEach(async ({ stack }) => {
  admin = await createStaff(stack, 'admin');
});

test("a new provider gets its state's time zone", async ({ page, staffConsole }) => {
  await staffConsole.openSignedIn(admin, '/catalogue/providers');
  await expect(page.getByText('Nenhum prestador ainda')).toBeVisible();
  await page.getByRole('button', { name: 'Novo prestador' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Nome').fill('Clínica Samaúma');
  await dialog.getByLabel('Endereço').fill('Avenida das Águas, 40');
  await dialog.getByLabel('Bairro').fill('Centro');
  await staffConsole.pickOption(dialog.getByRole('combobox', { name: 'Cidade' }), 'Manaus, AM');
  await dialog.getByLabel('Latitude').pressSequentially('-3.103');
  await dialog.getByLabel('Longitude').pressSequentially('-60.02');
  await dialog.getByLabel('Telefone').pressSequentially('9230004000');
  await dialog.getByRole('button', { name: 'Salvar' }).click();
  await expect(page.getByRole('row', { name: 'Clínica Samaúma' })).toContainText('(92) 3000-4000');
  await checkScreen(page, 'console-providers');

  await page.getByRole('button', { name: 'Editar Clínica Samaúma' }).click();
  await expect(dialog.getByLabel('Fuso horário')).toHaveValue('America/Manaus');
  await expect(dialog.getByLabel('Longitude')).toHaveValue('-60.02');
  await checkScreen(page, 'console-provider-dialog');
});

test('an admin creates a surgery offer', async ({ page, stack, staffConsole }) => {
  await createProvider(stack);
  await stack.db('surgery_types').insert(SURGERY_TYPE);
  await staffConsole.openSignedIn(admin, '/catalogue');
  await page.getByRole('button', { name: 'Nova oferta' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('button', { name: 'Salvar' }).click();
  await expect(dialog.getByLabel('Serviço')).toHaveAccessibleDescription('Preencha este campo.');

  await staffConsole.pickOption(dialog.getByRole('combobox', { name: 'Prestador' }), 'Clínica Aroeira');
  await dialog.getByLabel('Serviço').fill('Cirurgia de hérnia');
  await dialog.getByLabel('Categoria').selectOption('Cirurgia');
  await staffConsole.pickOption(
    dialog.getByRole('combobox', { name: 'Tipo de cirurgia' }),
    SURGERY_TYPE.name,
  );
  await dialog.getByLabel('Preço particular').fill('9.000,00');
  await dialog.getByLabel('Preço para membros').pressSequentially('360050');
  await checkScreen(page, 'console-offer-dialog');
  await dialog.getByLabel('Código da oferta').fill('CIR-1');
  await dialog.getByLabel('Financiável').check();
  await dialog.getByRole('button', { name: 'Salvar' }).click();

  await expect(page.getByRole('row', { name: 'Cirurgia de hérnia' })).toContainText('Visível');
  expect(await stack.db('offers')).toMatchObject([
    {
      private_price_cents: 900_000,
      member_price_cents: 360_050,
      surgery_type_code: SURGERY_TYPE.code,
      financeable: true,
    },
  ]);
});

test('a hidden offer says why, until its price is corrected', async ({ page, stack, staffConsole }) => {
  await createOffer(stack, { name: 'Hemograma completo', member_price_cents: 25_000 });
  await staffConsole.openSignedIn(admin, '/catalogue');
  const row = page.getByRole('row', { name: 'Hemograma completo' });
  await expect(row).toContainText('Acima do particular');
  await checkScreen(page, 'console-offers');

  await row.getByRole('button', { name: 'Editar' }).click();
  await page.getByLabel('Preço para membros').fill('25,00');
  await page.getByRole('button', { name: 'Salvar' }).click();
  await expect(row).toContainText('Visível');
});

test('an offer can be deactivated and reactivated', async ({ page, stack, staffConsole }) => {
  const { name } = await createOffer(stack);
  await staffConsole.openSignedIn(admin, '/catalogue');
  await page.getByRole('button', { name: `Desativar ${name}` }).click();
  await expect(page.getByRole('row', { name })).toContainText('Desativada');
  await page.getByRole('button', { name: `Reativar ${name}` }).click();
  await expect(page.getByRole('row', { name })).toContainText('Visível');
});

test('the search and the page survive a reload', async ({ page, stack, staffConsole }) => {
  await createOffer(stack, { code: 'A-1' });
  for (let index = 10; index <= 30; index++)
    await createOffer(stack, { code: `E-${index}`, name: `Exame ${index}` });
  await staffConsole.openSignedIn(admin, '/catalogue');
  await page.getByRole('searchbox').pressSequentially('exame');
  await expect(page.getByRole('row', { name: 'Exame 29' })).toBeVisible();
  await expect(page).toHaveURL(/q=exame/);
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
  await page.getByRole('button', { name: 'Próxima' }).click();
  await expect(page).toHaveURL(/cursor=/);

  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue('exame');
  await expect(page.getByRole('row', { name: 'Exame' })).toHaveText([/Exame 30/]);
  await page.getByRole('button', { name: 'Anterior' }).click();
  await expect(page.getByRole('row', { name: 'Exame' })).toHaveCount(20);
});

test('an admin sets the premium of a surgery type', async ({ page, stack, staffConsole }) => {
  await stack.db('surgery_types').insert(SURGERY_TYPE);
  await staffConsole.openSignedIn(admin, '/catalogue/insurance?q=hrn-9');
  const row = page.getByRole('row', { name: SURGERY_TYPE.name });
  await expect(row).toContainText('Sem prêmio');
  await checkScreen(page, 'console-insurance');

  await row.getByRole('button', { name: 'Editar' }).click();
  await page.getByRole('textbox', { name: 'Prêmio' }).fill('189,00');
  await checkScreen(page, 'console-insurance-dialog');
  await page.getByRole('button', { name: 'Salvar' }).click();
  await expect(row).toContainText('R$ 189,00');
});

test('an admin adds a financing partner with an https page, then removes it', async ({
  page,
  staffConsole,
}) => {
  await staffConsole.openSignedIn(admin, '/catalogue/financing');
  await page.getByRole('button', { name: 'Novo parceiro' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Nome').fill('Crédito Ipê');
  await dialog.getByLabel('Resumo').fill('Cirurgias em até 48 vezes.');
  await dialog.getByLabel('Página do parceiro').fill('http://ipe.example');
  await dialog.getByLabel('Cirurgia', { exact: true }).check();
  await dialog.getByRole('button', { name: 'Salvar' }).click();
  await expect(dialog.getByRole('alert')).toContainText('https://');
  await checkScreen(page, 'console-partner-dialog');

  await dialog.getByLabel('Página do parceiro').fill('https://ipe.example');
  await dialog.getByRole('button', { name: 'Salvar' }).click();
  await expect(page.getByRole('link', { name: 'ipe.example' })).toBeVisible();
  await checkScreen(page, 'console-partners');

  await page.getByRole('button', { name: 'Remover Crédito Ipê' }).click();
  await dialog.getByRole('button', { name: 'Remover' }).click();
  await expect(page.getByText('Nenhum parceiro ainda')).toBeVisible();
});

test('an admin adds a search term with several services', async ({ page, staffConsole }) => {
  await staffConsole.openSignedIn(admin, '/catalogue/vocabulary');
  await page.getByRole('button', { name: 'Novo termo' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('O membro digita').fill('exame da gestante');
  await dialog.getByRole('button', { name: 'Adicionar serviço' }).click();
  await dialog.getByRole('button', { name: 'Adicionar serviço' }).click();
  await dialog.getByRole('textbox', { name: 'Serviço 1' }).fill('beta hcg');
  await dialog.getByRole('textbox', { name: 'Serviço 3' }).fill('ultrassom obstétrico');
  await dialog.getByRole('button', { name: 'Remover Serviço 2' }).click();
  await checkScreen(page, 'console-vocabulary-dialog');
  await dialog.getByRole('button', { name: 'Salvar' }).click();

  await expect(page.getByRole('row', { name: 'exame da gestante' })).toContainText(
    'beta hcg · ultrassom obstétrico',
  );
  await checkScreen(page, 'console-vocabulary');
});
