import type { financingApi } from '@buriti/contracts/api/financing';
import { mapPage } from '../db/pagination';
import type { Actor } from '../services/actors';
import * as partners from '../services/catalogue/financingPartners';
import { serializePartner } from '../transformers/catalogue';
import type { Controller } from './controller';

export const listPartners: Controller<typeof financingApi.listPartners, Actor> = async ({ context, query }) =>
  mapPage(await partners.listPartners(context, query), serializePartner);
