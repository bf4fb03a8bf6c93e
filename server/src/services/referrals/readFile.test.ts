import { analystApi } from '@buriti/contracts/api/analyst';
import { referralApi } from '@buriti/contracts/api/referrals';
import { staffReferralApi } from '@buriti/contracts/staff/referrals';
import { describe, expect, it } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import { createDraftReferral, createReferral } from '../../../../test/support/factories/referrals';
import { createStaff } from '../../../../test/support/factories/staff';
import { generatePdf } from '../../../../test/support/referralFiles';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();
const owner = await createMember(stack);
const otherMember = await createMember(stack);
const appAnalyst = await createMember(stack, { role: 'analyst' });
const consoleAnalyst = await createStaff(stack, 'analyst');
const supportAgent = await createStaff(stack, 'support');
const pdf = await generatePdf(2);
const referral = await createReferral(stack, owner, { files: [pdf] });
const params = { id: referral.id, fileId: referral.files[0]?.id, pageNumber: '2' };

describe.each(['getFile', 'getPage', 'getThumbnail'] as const)('%s', (name) => {
  it.each([
    ['the owner', 200, owner, referralApi],
    ['an analyst in the app', 200, appAnalyst, analystApi],
    ['an analyst in the console', 200, consoleAnalyst, staffReferralApi],
    ['another member', 404, otherMember, referralApi],
    ['a member without the analyst role', 403, owner, analystApi],
    ['support staff', 403, supportAgent, staffReferralApi],
    ['a signed-out caller', 401, stack, referralApi],
  ] as const)('responds to %s with %i', async (_caller, expectedStatus, { api }, endpoints) => {
    expect((await api.sendRequest(endpoints[name], { params })).status).toBe(expectedStatus);
  });

  it("does not serve a file through another referral's id", async () => {
    const { id } = await createDraftReferral(otherMember, { files: [] });
    const response = await otherMember.api.sendRequest(referralApi[name], { params: { ...params, id } });
    expect(response.status).toBe(404);
  });

  it('hides an unsubmitted file from analysts', async () => {
    const { id, files } = await createDraftReferral(owner);
    const draftParams = { id, fileId: files[0]?.id, pageNumber: '1' };
    expect((await appAnalyst.api.sendRequest(analystApi[name], { params: draftParams })).status).toBe(404);
  });
});

it('serves a PDF as an uncacheable attachment', async () => {
  const response = await owner.api.sendRequest(referralApi.getFile, { params });
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': `attachment; filename=${params.fileId}.pdf`,
    'cache-control': 'no-store',
  });
  expect(Buffer.from(await response.arrayBuffer()).equals(pdf)).toBe(true);
});

it('responds 404 for a page past the end of the file', async () => {
  const response = await owner.api.sendRequest(referralApi.getPage, {
    params: { ...params, pageNumber: '3' },
  });
  expect(response.status).toBe(404);
});

it("audits an analyst's read of a file", async () => {
  const analyst = await createStaff(stack, 'analyst');
  await analyst.api.sendRequest(staffReferralApi.getPage, { params });
  expect(await stack.db('audit_log').where({ actor_id: analyst.id })).toMatchObject([
    { action: 'read', target_type: 'referral_file', target_id: params.fileId, member_id: owner.id },
  ]);
});
