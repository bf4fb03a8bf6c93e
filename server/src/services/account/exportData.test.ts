import { accountApi } from '@buriti/contracts/api/account';
import { referralApi } from '@buriti/contracts/api/referrals';
import { expect, test } from 'vitest';
import { createMember, deactivateMember, type TestMember } from '../../../../test/support/factories/accounts';
import { createPaidBooking } from '../../../../test/support/factories/bookings';
import { createFullAccount, PERSONAL_VALUES } from '../../../../test/support/factories/fullAccount';
import { createReferral } from '../../../../test/support/factories/referrals';
import { setUpStack } from '../../../../test/support/setUpStack';
import { PAGE_SIZE } from '../../db/pagination';
import { requireFound } from '../../errors';

const stack = await setUpStack();
const fullAccount = await createFullAccount(stack);

async function downloadExport(member: TestMember): Promise<string> {
  return JSON.stringify(await member.api.call(accountApi.exportData));
}

test('the export holds every personal value of the account', async () => {
  const exportText = await downloadExport(fullAccount);
  const expectedValues = [...Object.values(PERSONAL_VALUES), fullAccount.cpf, fullAccount.work_email];
  expect(expectedValues.filter((value) => !exportText.includes(value))).toEqual([]);
});

test("it holds none of another member's values", async () => {
  const exportText = await downloadExport(await createMember(stack));
  expect(Object.values(PERSONAL_VALUES).filter((value) => exportText.includes(value))).toEqual([]);
});

test('it holds the bytes of each referral file', async () => {
  const member = await createMember(stack);
  const { id, files } = await createReferral(stack, member);
  const fileId = requireFound(files[0]).id;
  const fileResponse = await member.api.sendRequest(referralApi.getFile, { params: { id, fileId } });
  const base64 = Buffer.from(await fileResponse.arrayBuffer()).toString('base64');
  expect(await member.api.call(accountApi.exportData)).toMatchObject({
    referralFiles: [{ id: fileId, base64 }],
  });
});

test('it holds bookings and payments past the first page', async () => {
  const member = await createMember(stack);
  for (let index = 0; index <= PAGE_SIZE; index += 1) await createPaidBooking(stack, member);
  const body = await member.api.call(accountApi.exportData);
  expect(body).toHaveProperty('data.bookings.length', PAGE_SIZE + 1);
  expect(body).toHaveProperty('data.payments.length', PAGE_SIZE + 1);
});

test('an inactive member can export', async () => {
  const member = await createMember(stack);
  await deactivateMember(stack, member);
  expect(await downloadExport(member)).toContain(member.cpf);
});
