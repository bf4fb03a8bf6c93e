import { BACKGROUND_REQUEST_HEADER } from '@buriti/contracts/staff/session';
import type { Request, RequestHandler } from 'express';
import type { Context } from '../context';
import { AppError } from '../errors';
import type { MemberAccess, StaffAccess } from '../routes/access';
import type { MemberActor, StaffActor } from '../services/actors';
import { createMemberActorLoader } from '../services/auth/memberSessions';
import { findStaffActor } from '../services/auth/staffSessions';
import { createActorRateLimiter } from './rateLimit';
import { readStaffCookie } from './staffCookie';

/** SameSite admits requests from sibling subdomains; Sec-Fetch-Site identifies those too. */
function isCrossOriginWrite(request: Request): boolean {
  const fetchSite = request.get('Sec-Fetch-Site');
  return request.method !== 'GET' && (fetchSite === 'cross-site' || fetchSite === 'same-site');
}

/** EventSource reconnects on its own and cannot set a header, so its Accept value identifies it. */
function isUserActivity(request: Request): boolean {
  return (
    request.get(BACKGROUND_REQUEST_HEADER) === undefined && request.get('Accept') !== 'text/event-stream'
  );
}

/** Returns a factory of middleware that enforces `access` and the rate limit, and sets `response.locals.actor`. */
export function createAuthorizer(context: Context) {
  const memberActorLoader = createMemberActorLoader(context);
  const limitActorRate = createActorRateLimiter(context);

  async function authorizeMember(request: Request, { requires }: MemberAccess): Promise<MemberActor> {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const actor = token ? await memberActorLoader.load(token) : null;
    if (!actor) throw new AppError('signed_out');
    if (requires.includes('analystRole') && actor.role !== 'analyst') throw new AppError('forbidden');
    if (requires.includes('profile') && !actor.hasProfile) throw new AppError('profile_required');
    if (requires.includes('activeEligibility') && !actor.isActive) throw new AppError('membership_inactive');
    return actor;
  }

  async function authorizeStaff(request: Request, { roles }: StaffAccess): Promise<StaffActor> {
    const token = readStaffCookie(request);
    const actor = token ? await findStaffActor(context, token, isUserActivity(request)) : null;
    if (!actor) throw new AppError('signed_out');
    if (!roles.includes(actor.role) || isCrossOriginWrite(request)) throw new AppError('forbidden');
    return actor;
  }

  return (access: MemberAccess | StaffAccess): RequestHandler =>
    async (request, response, next) => {
      const actor =
        access.caller === 'member'
          ? await authorizeMember(request, access)
          : await authorizeStaff(request, access);
      await limitActorRate(actor.id);
      response.locals.actor = actor;
      next();
    };
}
