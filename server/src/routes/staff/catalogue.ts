import {
  providerApi,
  staffOfferApi,
  staffPartnerApi,
  surgeryTypeApi,
} from '@buriti/contracts/staff/catalogue';
import { listPartners } from '../../controllers/financing';
import * as partners from '../../controllers/staff/financingPartners';
import * as offers from '../../controllers/staff/offers';
import * as providers from '../../controllers/staff/providers';
import * as surgeryTypes from '../../controllers/staff/surgeryTypes';
import { allowStaff } from '../access';
import { defineRoute } from '../route';

const ADMIN = allowStaff();

export const catalogueRoutes = [
  defineRoute(providerApi.listProviders, ADMIN, providers.listProviders),
  defineRoute(providerApi.createProvider, ADMIN, providers.createProvider),
  defineRoute(providerApi.updateProvider, ADMIN, providers.updateProvider),

  defineRoute(staffOfferApi.listOffers, ADMIN, offers.listOffers),
  defineRoute(staffOfferApi.createOffer, ADMIN, offers.createOffer),
  defineRoute(staffOfferApi.updateOffer, ADMIN, offers.updateOffer),
  defineRoute(staffOfferApi.setOfferActive, ADMIN, offers.setOfferActive),

  defineRoute(surgeryTypeApi.listSurgeryTypes, ADMIN, surgeryTypes.listSurgeryTypes),
  defineRoute(surgeryTypeApi.createSurgeryType, ADMIN, surgeryTypes.createSurgeryType),
  defineRoute(surgeryTypeApi.updateSurgeryType, ADMIN, surgeryTypes.updateSurgeryType),
  defineRoute(surgeryTypeApi.deleteSurgeryType, ADMIN, surgeryTypes.deleteSurgeryType),

  defineRoute(staffPartnerApi.listPartners, ADMIN, listPartners),
  defineRoute(staffPartnerApi.createPartner, ADMIN, partners.createPartner),
  defineRoute(staffPartnerApi.updatePartner, ADMIN, partners.updatePartner),
  defineRoute(staffPartnerApi.deletePartner, ADMIN, partners.deletePartner),
];
