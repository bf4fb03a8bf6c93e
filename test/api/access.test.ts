import type { Endpoint } from '@buriti/contracts/endpoint';
import { STAFF_ROLES } from '@buriti/contracts/staff/session';
import { routes } from '@buriti/server/routes/index';
import { describe, expect, test } from 'vitest';
import type { ApiClient } from '../support/apiClient';
import { createMember, deactivateMember } from '../support/factories/accounts';
import { generateJpeg } from '../support/referralFiles';
import { createStaff } from '../support/factories/staff';
import { setUpStack } from '../support/setUpStack';
import { buildSampleInput, createSampleRecords, formatEndpoint, type SampleInput } from './sampleRequests';

const stack = await setUpStack();

const ACTIVE_MEMBERS = ['member', 'analystMember'] as const;
const MEMBERS = [...ACTIVE_MEMBERS, 'inactiveMember'] as const;
const CALLERS = ['signedOut', ...MEMBERS, ...STAFF_ROLES] as const;
type Caller = (typeof CALLERS)[number];

// The intended policy, stated apart from the routes' own declarations. The first match applies.
const ACCESS_POLICY: [RegExp, readonly Caller[]][] = [
  [
    / \/(activation\/|health\/|openapi\.json|payments\/(webhook|return)|delete-account|staff\/sign-in\/)/,
    CALLERS,
  ],
  [/ \/analyst\//, ['analystMember']],
  [/^POST \/(bookings(\/:id\/payments)?|referrals(\/:id\/(files|submit))?)$/, ACTIVE_MEMBERS],
  [/ \/(me|events|sign-out|dependants|support|referrals|bookings|payments|payment-options)(\/|$)/, MEMBERS],
  [/^GET \/(offers|search-suggestions|financing-partners)(\/|$)/, MEMBERS],
  [/ \/staff\/(me|sign-out|events)$/, STAFF_ROLES],
  [/^PUT \/staff\/(members\/:memberId\/role|employers\/:employerId)$/, ['admin']],
  [/ \/staff\/(employers\/:employerId|import-templates)/, ['admin', 'employer']],
  [/ \/staff\/providers\/:providerId\//, ['admin', 'provider']],
  [/ \/staff\/referral/, ['admin', 'analyst']],
  [/ \/staff\/(support|members)\//, ['admin', 'support']],
  [/ \/staff\/(finance\/|provider-options)/, ['admin', 'finance']],
  [
    / \/staff\/(dashboard|providers|catalogue|surgery-types|financing-partners|search-terms)(\/|$)/,
    ['admin'],
  ],
  [/ \/staff\/(team|audit|employers|employer-options|imports)(\/|$)/, ['admin']],
];

const endpoints = routes.map(({ endpoint }): [string, Endpoint] => [formatEndpoint(endpoint), endpoint]);
const photo = { name: 'page.jpg', content: await generateJpeg() };

function getExpectedCallers(endpointName: string): readonly Caller[] | undefined {
  return ACCESS_POLICY.find(([pattern]) => pattern.test(endpointName))?.[1];
}

function filterEndpoints(pattern: RegExp) {
  return endpoints.filter(([name]) => pattern.test(name));
}

async function createClient(caller: Caller): Promise<ApiClient> {
  if (caller === 'signedOut') return stack.api;
  if (caller !== 'member' && caller !== 'analystMember' && caller !== 'inactiveMember') {
    return (await createStaff(stack, caller)).api;
  }
  // The inactive member is an analyst, to show that leaving the employer also ends that role.
  const member = await createMember(stack, { role: caller === 'member' ? 'member' : 'analyst' });
  if (caller === 'inactiveMember') await deactivateMember(stack, member);
  return member.api;
}

async function getStatus(client: ApiClient, endpoint: Endpoint, input: SampleInput): Promise<number> {
  const file = endpoint.bodyFormat === 'multipart' ? photo : undefined;
  const response = await client.sendRequest(endpoint, { ...input, file });
  await response.body?.cancel();
  return response.status;
}

describe('every route as every role', () => {
  const clients = new Map<Caller, ApiClient>();

  test.each(endpoints)('%s', async (name, endpoint) => {
    const expectedCallers = getExpectedCallers(name);
    expect(expectedCallers, 'ACCESS_POLICY has no rule for this route').toBeDefined();
    // 403 from activation means that the sample CPF is not eligible.
    const deniedStatuses = name.includes('/activation/') ? [401] : [401, 403];
    const input = buildSampleInput(endpoint);

    const allowedCallers: Caller[] = [];
    for (const caller of CALLERS) {
      const client = clients.get(caller) ?? (await createClient(caller));
      clients.set(caller, client);
      if (!deniedStatuses.includes(await getStatus(client, endpoint, input))) allowedCallers.push(caller);
    }
    if (/sign-out$|^DELETE \/me$/.test(name)) clients.clear();
    expect(allowedCallers).toEqual(expectedCallers);
  });
});

describe("another member's records", () => {
  test.each(filterEndpoints(/ \/(?!staff|analyst|offers).*:/))('%s', async (_name, endpoint) => {
    const records = await createSampleRecords(stack);
    const input = buildSampleInput(endpoint, records);
    expect(await getStatus(await createClient('member'), endpoint, input)).toBe(404);
    expect(await getStatus(records.member.api, endpoint, input)).not.toBe(404);
  });
});

describe.each(['employer', 'provider'] as const)("another %s's records", (role) => {
  const paramName = `${role}Id`;
  const column = `${role}_id` as const;

  const roleEndpoints = filterEndpoints(new RegExp(`:${paramName}`)).filter(([name]) =>
    getExpectedCallers(name)?.includes(role),
  );

  test.each(roleEndpoints)('%s', async (_name, endpoint) => {
    const input = buildSampleInput(endpoint, await createSampleRecords(stack));
    const owner = await createStaff(stack, role, { [column]: input.params?.[paramName] });
    expect(await getStatus(await createClient(role), endpoint, input)).toBe(404);
    expect(await getStatus(owner.api, endpoint, input)).not.toBe(404);
  });

  test.each(filterEndpoints(new RegExp(`:${paramName}/.*:`)))(
    "%s, under the caller's own id",
    async (_name, endpoint) => {
      const input = buildSampleInput(endpoint, await createSampleRecords(stack));
      const caller = await createStaff(stack, role);
      const params = { ...input.params, [paramName]: caller[column] };
      expect(await getStatus(caller.api, endpoint, { ...input, params })).toBe(404);
    },
  );
});
