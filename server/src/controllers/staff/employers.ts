import type { employerApi } from '@buriti/contracts/staff/employers';
import { mapPage } from '../../db/pagination';
import * as eligibility from '../../services/employers/eligibility';
import * as employers from '../../services/employers/employers';
import { serializeEligibility } from '../../transformers/eligibility';
import type { StaffController } from '../controller';

type Api = typeof employerApi;

export const listEmployers: StaffController<Api['listEmployers']> = ({ context, query }) =>
  employers.listEmployers(context, query);

export const createEmployer: StaffController<Api['createEmployer']> = async ({
  context,
  actor,
  body,
  idempotency,
}) => ({
  data: await employers.createEmployer(context, actor, body.name, idempotency),
});

export const getEmployer: StaffController<Api['getEmployer']> = async ({ context, actor, params }) => {
  await employers.requireEmployerAccess(context, actor, params.employerId);
  return { data: await employers.getEmployer(context, params.employerId) };
};

export const renameEmployer: StaffController<Api['renameEmployer']> = async ({
  context,
  actor,
  params,
  body,
}) => ({
  data: await employers.renameEmployer(context, actor, params.employerId, body.name),
});

export const searchEligibility: StaffController<Api['searchEligibility']> = async ({
  context,
  actor,
  params,
  body,
}) =>
  mapPage(await eligibility.searchEligibility(context, actor, params.employerId, body), serializeEligibility);

export const addEligibility: StaffController<Api['addEligibility']> = async ({
  context,
  actor,
  params,
  body,
  idempotency,
}) => ({
  data: serializeEligibility(
    await eligibility.addEligibility(context, actor, { ...params, ...body }, idempotency),
  ),
});

export const updateEligibility: StaffController<Api['updateEligibility']> = async ({
  context,
  actor,
  params,
  body,
}) => ({
  data: serializeEligibility(await eligibility.updateEligibility(context, actor, params, body)),
});
