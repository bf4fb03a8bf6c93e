/**
 * The session cookie is httpOnly. This readable cookie grants nothing: it only records that a session may
 * exist, so that a signed-out visitor gets the sign-in page without a request that is bound to fail.
 */
export const SESSION_HINT_COOKIE = { name: 'buriti_has_session', value: '1', path: '/console' };

const { name, value, path } = SESSION_HINT_COOKIE;

export function hasSessionHint(): boolean {
  return document.cookie.split('; ').includes(`${name}=${value}`);
}

export function setSessionHint(hasSession: boolean): void {
  document.cookie = `${name}=${value}; path=${path}; samesite=strict${hasSession ? '' : '; max-age=0'}`;
}
