import { randomUUID } from 'node:crypto';
import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import type { Endpoint } from '@buriti/contracts/endpoint';
import { createMemberSession } from '@buriti/server/services/auth/memberSessions';
import * as z from 'zod';
import { createDependant, createMember, generateEmail } from '../support/factories/accounts';
import { createPaidBooking } from '../support/factories/bookings';
import { insertRow } from '../support/factories/insertRow';
import { createReferral } from '../support/factories/referrals';
import { createStaff } from '../support/factories/staff';
import type { TestStack } from '../support/stack';

const FUTURE_DATE = '2099-03-02';

export type SampleRecords = Awaited<ReturnType<typeof createSampleRecords>>;
export type SampleInput = Partial<Record<'params' | 'query' | 'body', Record<string, unknown>>>;

/** One member, employer and provider, with a record of each kind that they can own. */
export async function createSampleRecords(stack: TestStack) {
  const { db, clock } = stack;
  const member = await createMember(stack);
  await createMemberSession(db, { memberId: member.id, deviceName: null, now: clock.now() });
  const booking = await createPaidBooking(stack, member);
  const referral = await createReferral(stack, member);
  const sessionIds = await db('member_sessions').where({ member_id: member.id }).pluck('id');
  const pattern = await insertRow(db, 'slot_patterns', {
    id: randomUUID(),
    offer_id: booking.offerId,
    weekdays: [1],
    start_time: '08:00',
    end_time: '09:00',
    interval_minutes: 30,
    capacity: 1,
    generated_through: FUTURE_DATE,
  });
  await db('closed_days').insert({ provider_id: booking.provider.id, day: FUTURE_DATE });

  /** Keyed by the path segment that precedes the parameter. */
  const idsBySegment: Record<string, unknown> = {
    members: member.id,
    threads: member.id,
    sessions: sessionIds[0],
    'sign-in-alerts': (await db('sign_in_alerts').whereIn('session_id', sessionIds).first())?.id,
    dependants: (await createDependant(stack, member.id)).id,
    bookings: booking.id,
    referrals: referral.id,
    files: referral.files[0]?.id,
    employers: member.employer_id,
    eligibility: (await db('eligibility').where({ cpf: member.cpf }).first())?.id,
    providers: booking.provider.id,
    offers: booking.offerId,
    slots: booking.slotId,
    visits: booking.id,
    patterns: pattern.id,
    'closed-days': FUTURE_DATE,
    team: (await createStaff(stack, 'support')).id,
  };
  return { member, booking, idsBySegment };
}

function buildFieldValues(records: SampleRecords | undefined): Record<string, unknown> {
  return {
    offerId: records?.booking.offerId,
    offerIds: [records?.booking.offerId],
    slotId: records?.booking.slotId,
    providerId: records?.booking.provider.id,
    voucherCode: records?.booking.voucherCode,
    q: 'cardiologista',
    birthDate: '1990-04-12',
    endTime: '10:00',
  };
}

function listEnumValues(schema: z.ZodType): unknown[] {
  return z.toJSONSchema(schema, { io: 'input' }).enum ?? [];
}

/** The first value that `schema` accepts, starting with `preferredValue`. */
function findValidValue(schema: z.ZodType, preferredValue: unknown): unknown {
  const textValues = [
    randomUUID(),
    FUTURE_DATE,
    '09:00',
    generateEmail(),
    generateCpf(),
    '11987654321',
    '123456',
  ];
  const otherValues = ['São Paulo, SP', 'https://parceiro.example', 1, 30, -46, true, [1], ['surgery']];
  return [preferredValue, ...listEnumValues(schema), ...textValues, ...otherValues].find(
    (value) => schema.safeParse(value).success,
  );
}

function buildSampleObject(schema: z.ZodType | undefined, preferredValues: Record<string, unknown>) {
  if (!schema) return undefined;
  const { shape } = (schema instanceof z.ZodPipe ? schema.in : schema) as z.ZodObject<
    Record<string, z.ZodType>
  >;
  return Object.fromEntries(
    Object.entries(shape).map(([name, field]) => [name, findValidValue(field, preferredValues[name])]),
  );
}

/** Builds input from the endpoint's schemas. Its ids name `records`, or nothing if `records` is undefined. */
export function buildSampleInput(endpoint: Endpoint, records?: SampleRecords): SampleInput {
  const pathValues: Record<string, unknown> = {};
  for (const [, segment = '', name = ''] of endpoint.path.matchAll(/([\w-]+)\/:(\w+)/g)) {
    pathValues[name] = records?.idsBySegment[segment];
  }
  return {
    params: buildSampleObject(endpoint.params, pathValues),
    query: buildSampleObject(endpoint.query, buildFieldValues(records)),
    body: buildSampleObject(endpoint.body, buildFieldValues(records)),
  };
}

export function formatEndpoint({ method, path }: Endpoint): string {
  return `${method.toUpperCase()} ${path}`;
}
