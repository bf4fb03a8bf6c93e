import type { Readable } from 'node:stream';
import type { Endpoint, EndpointResponse, ValidatedInput } from '@buriti/contracts/endpoint';
import type { Request, Response } from 'express';
import type { Context } from '../context';
import type { MemberActor, StaffActor } from '../services/actors';
import type { Idempotency } from '../services/idempotency';

export interface FileResult {
  contentType: string;
  content: Buffer | Readable;
  /** Set it to make browsers save the file under this name. */
  fileName?: string;
}

type ControllerCall<E extends Endpoint, Actor> = ValidatedInput<E> & {
  context: Context;
  actor: Actor;
  idempotency: Idempotency | null;
  request: Request;
  response: Response;
};

type ControllerResult<E extends Endpoint> = E['response'] extends 'file'
  ? FileResult
  : E['response'] extends 'eventStream'
    ? void
    : EndpointResponse<E>;

export type Controller<E extends Endpoint, Actor> = (
  call: ControllerCall<E, Actor>,
) => ControllerResult<E> | Promise<ControllerResult<E>>;

export type PublicController<E extends Endpoint> = Controller<E, null>;
export type MemberController<E extends Endpoint> = Controller<E, MemberActor>;
export type StaffController<E extends Endpoint> = Controller<E, StaffActor>;
