import { expect, type Page } from '@playwright/test';
import { CARDIOLOGY } from '../support/appBooking';
import type { StaffConsole } from '../support/staffConsole';

const ORGANIZATIONS = { Empresa: 'Viação Jequitibá', Prestador: 'Clínica Aroeira' };

async function openDialog(
  page: Page,
  linkNames: string[],
  buttonName: string,
  values: Record<string, string>,
) {
  for (const name of linkNames) await page.getByRole('link', { name, exact: true }).click();
  await page.getByRole('button', { name: buttonName }).first().click();
  const dialog = page.getByRole('dialog');
  for (const [label, value] of Object.entries(values)) await dialog.getByLabel(label).fill(value);
  return dialog;
}

async function saveDialog(page: Page): Promise<void> {
  const saveButton = page.getByRole('button', { name: 'Salvar' });
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}

export async function addEmployer({ page }: StaffConsole): Promise<void> {
  await openDialog(page, ['Empresas'], 'Nova empresa', { 'Nome da empresa': ORGANIZATIONS.Empresa });
  await saveDialog(page);
}

export async function addProvider(admin: StaffConsole): Promise<void> {
  const dialog = await openDialog(admin.page, ['Catálogo', 'Prestadores'], 'Novo prestador', {
    Nome: ORGANIZATIONS.Prestador,
    Endereço: 'Rua das Aroeiras, 120',
    Bairro: 'Pinheiros',
    Latitude: '-23.5646',
    Longitude: '-46.6917',
  });
  await admin.pickOption(dialog.getByRole('combobox', { name: 'Cidade' }), 'São Paulo, SP');
  await saveDialog(admin.page);
}

export async function addOffer(admin: StaffConsole): Promise<void> {
  const dialog = await openDialog(admin.page, ['Catálogo'], 'Nova oferta', {
    Serviço: CARDIOLOGY,
    'Preço particular': '200,00',
    'Preço para membros': '60,00',
    'Código da oferta': 'CARD-1',
  });
  await admin.pickOption(dialog.getByRole('combobox', { name: 'Prestador' }), ORGANIZATIONS.Prestador);
  await dialog.getByLabel('Categoria').selectOption('Consultas');
  await saveDialog(admin.page);
}

export async function addStaffUser(
  admin: StaffConsole,
  email: string,
  role: string,
  organizationKind?: keyof typeof ORGANIZATIONS,
): Promise<void> {
  await admin.page.getByRole('link', { name: 'Equipe', exact: true }).click();
  await admin.page.getByRole('heading', { name: 'Equipe' }).waitFor();
  const dialog = await openDialog(admin.page, [], 'Adicionar pessoa', { 'E-mail': email });
  await dialog.getByLabel('Perfil').selectOption(role);
  if (organizationKind) {
    await admin.pickOption(
      dialog.getByRole('combobox', { name: organizationKind }),
      ORGANIZATIONS[organizationKind],
    );
  }
  await saveDialog(admin.page);
}
