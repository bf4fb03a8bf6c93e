import { employerApi } from '@buriti/contracts/staff/employers';

/** The list itself and the totals, which a change to any row makes stale. */
export const ELIGIBILITY_ENDPOINTS = [
  employerApi.searchEligibility,
  employerApi.getEmployer,
  employerApi.listEmployers,
];
