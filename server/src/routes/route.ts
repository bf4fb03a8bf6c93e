import type { Endpoint } from '@buriti/contracts/endpoint';
import type { RequestHandler } from 'express';
import type { Controller } from '../controllers/controller';
import type { MemberActor, StaffActor } from '../services/actors';
import type { Access } from './access';

interface ActorByCaller {
  anyone: null;
  member: MemberActor;
  staff: StaffActor;
}

export interface Route {
  endpoint: Endpoint;
  access: Access;
  controller: (call: never) => unknown;
  /** Parses the body of a multipart endpoint. It runs after the access check. */
  uploadParser?: RequestHandler;
}

export function defineRoute<E extends Endpoint, A extends Access>(
  endpoint: E,
  access: A,
  controller: NoInfer<Controller<E, ActorByCaller[A['caller']]>>,
  uploadParser?: RequestHandler,
): Route {
  return { endpoint, access, controller, uploadParser };
}
