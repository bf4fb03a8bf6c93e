import { parse as parseCookies } from 'cookie';
import type { CookieOptions, Request, Response } from 'express';
import type { Settings } from '../config/settings';

export const STAFF_COOKIE_NAME = 'buriti_staff';

function getCookieOptions(settings: Settings): CookieOptions {
  return {
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.PUBLIC_URL.startsWith('https:'),
    path: '/staff',
  };
}

export function readStaffCookie(request: Request): string | undefined {
  return parseCookies(request.headers.cookie ?? '')[STAFF_COOKIE_NAME];
}

export function setStaffCookie(response: Response, settings: Settings, token: string): void {
  response.cookie(STAFF_COOKIE_NAME, token, getCookieOptions(settings));
}

export function clearStaffCookie(response: Response, settings: Settings): void {
  response.clearCookie(STAFF_COOKIE_NAME, getCookieOptions(settings));
}
