import { bookingApi } from '@buriti/contracts/api/bookings';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { expect, test } from 'vitest';
import { createDependant, createMember, type TestMember } from '../../../../test/support/factories/accounts';
import { createHeldBooking, createPaidBooking } from '../../../../test/support/factories/bookings';
import { setUpStack } from '../../../../test/support/setUpStack';
import { cancelBooking } from './cancelBooking';

const stack = await setUpStack();
const pdfium = await PDFiumLibrary.init();

async function readReceiptText(member: TestMember, id: string): Promise<string> {
  const response = await member.api.sendRequest(bookingApi.getReceipt, { params: { id } });
  const document = await pdfium.loadDocument(new Uint8Array(await response.arrayBuffer()));
  const text = document.getPage(0).getText();
  document.destroy();
  return text.replace(/\s+/g, ' ');
}

test('the receipt names the payer, the patient and the provider', async () => {
  const member = await createMember(stack, { name: 'João da Conceição' });
  const { id } = await createPaidBooking(stack, member, {
    dependantId: (await createDependant(stack, member.id)).id,
  });
  expect(await readReceiptText(member, id)).toMatch(
    /R\$ 60,00.*Paciente Lia Souza.*Prestador Clínica Aroeira.*Pagador João da Conceição/,
  );
});

test.each([
  ['pt-BR', 'não é nota fiscal'],
  ['en', 'is not a nota fiscal'],
] as const)('the %s receipt says that it %s', async (language, notice) => {
  const member = await createMember(stack, { language });
  expect(await readReceiptText(member, (await createPaidBooking(stack, member)).id)).toContain(notice);
});

test('letters that the font lacks are approximated', async () => {
  const member = await createMember(stack, { name: 'Nguyễn Dvořák 田😀' });
  expect(await readReceiptText(member, (await createPaidBooking(stack, member)).id)).toContain(
    'Nguyen Dvorák ??',
  );
});

test('the receipt of a cancelled booking shows its refund', async () => {
  const member = await createMember(stack);
  const { id } = await createPaidBooking(stack, member);
  await cancelBooking(stack, member.id, id);
  expect(await readReceiptText(member, id)).toContain('Reembolso R$ 60,00 · Em andamento');
});

test('an unpaid booking has no receipt', async () => {
  const member = await createMember(stack);
  const { id } = await createHeldBooking(stack, member);
  expect((await member.api.callForError(bookingApi.getReceipt, { params: { id } })).code).toBe(
    'invalid_state',
  );
});
