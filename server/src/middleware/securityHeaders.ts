import helmet from 'helmet';

/** For every response. The other helmet headers affect only documents, and would add 600 bytes to each JSON call. */
export const BASE_SECURITY_HEADERS = [helmet.strictTransportSecurity(), helmet.xContentTypeOptions()];

/** For pages and files. Pages use relative URLs, and upgrade-insecure-requests would break a loopback PUBLIC_URL. */
export const setDocumentHeaders = helmet({
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
});
