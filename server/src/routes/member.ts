import { eventApi } from '@buriti/contracts/api/events';
import { memberApi as api } from '@buriti/contracts/api/member';
import { streamEvents } from '../controllers/events';
import * as controller from '../controllers/member';
import { MEMBER, SIGNED_IN } from './access';
import { defineRoute } from './route';

export const memberRoutes = [
  defineRoute(api.getMember, SIGNED_IN, controller.getMember),
  defineRoute(api.saveProfile, SIGNED_IN, controller.saveProfile),
  defineRoute(api.savePreferences, MEMBER, controller.savePreferences),
  defineRoute(api.acknowledgeDisclaimer, MEMBER, controller.acknowledgeDisclaimer),
  defineRoute(eventApi.streamEvents, SIGNED_IN, streamEvents),
];
