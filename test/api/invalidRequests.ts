import type { Endpoint } from '@buriti/contracts/endpoint';
import { encodeCursor } from '@buriti/server/db/pagination';
import fc from 'fast-check';
import type { SampleInput } from './sampleRequests';

export interface GeneratedRequest {
  /** With the query string. */
  path: string;
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

const NIL_ID = '00000000-0000-0000-0000-000000000000';
const MULTIPART_HEADER = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

const boundaryValue = fc.constantFrom<unknown>(
  ...[null, undefined, true, [], {}, [null], [[]], [NIL_ID, NIL_ID], { toString: 1 }],
  ...[0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '\\',
    '?',
    ':now',
    "'; --",
    '<b>',
    '=1+1',
    '🌴',
    'a'.repeat(3000),
  ],
  ...['NaN', 'Infinity', '1e400', '__proto__', 'constructor', NIL_ID, 'a\r\nBcc: b@example.com'],
  ...['0000-01-01', '1900-01-01', '2023-02-29', '2199-12-31', '9999-12-31', '24:00', '23:59'],
  ...['0000-01-01T00:00:00.000Z', '2030-01-01T00:00:00.000Z', '+275760-09-13T00:00:00.000Z'],
);
const cursorValue = fc
  .array(fc.oneof(boundaryValue, fc.constant(NIL_ID)), { maxLength: 3 })
  .map(encodeCursor);
const fieldValue = fc.oneof(
  { weight: 4, arbitrary: boundaryValue },
  fc.jsonValue(),
  fc.string({ unit: 'binary' }),
);

const rawBody = fc.oneof(
  fc.constantFrom('', 'null', '[]', '{', '{"__proto__":{"role":"admin"}}', 'cpf=%00&cpf=%ff&code[]=1'),
  fc.constantFrom('['.repeat(20_000) + ']'.repeat(20_000), `${'{"name":'.repeat(5000)}1${'}'.repeat(5000)}`),
  fc.constant(`{"name":"${'a'.repeat(300_000)}"}`),
  fc.constant(`${MULTIPART_HEADER}truncated`),
  fc.string({ unit: 'binary' }).map((content) => `${MULTIPART_HEADER}${content}\r\n--x--`),
  fc.uint8Array({ maxLength: 200 }),
);
const contentType = fc.constantFrom(
  'application/json',
  'application/json; charset=utf-99',
  'application/x-www-form-urlencoded',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
  ';;',
);

function encodeUrlValue(value: unknown): string {
  // The round trip replaces unpaired surrogates, on which encodeURIComponent throws.
  return encodeURIComponent(
    Buffer.from(typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toString(),
  );
}

function buildRequest(endpoint: Endpoint, { params, query, body }: SampleInput): GeneratedRequest {
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) => encodeUrlValue(params?.[name]));
  const pairs = Object.entries(query ?? {}).flatMap(([name, value]) =>
    [value].flat().map((item) => `${name}=${encodeUrlValue(item)}`),
  );
  return {
    path: `${path}?${pairs.join('&')}`,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
}

/** Requests that differ from the valid `input` in one field, in their URL encoding, or in their whole body. */
export function buildInvalidRequests(endpoint: Endpoint, input: SampleInput): fc.Arbitrary<GeneratedRequest> {
  const validRequest = buildRequest(endpoint, input);
  const variants = (['params', 'query', 'body'] as const).flatMap((part) =>
    Object.keys(input[part] ?? {}).map((name) =>
      (name === 'cursor' ? fc.oneof(cursorValue, fieldValue) : fieldValue).map((value) =>
        buildRequest(endpoint, { ...input, [part]: { ...input[part], [name]: value } }),
      ),
    ),
  );
  variants.push(
    fc.constantFrom(
      { ...validRequest, path: `${endpoint.path.replace(/:\w+/g, '%E0%A4')}?%ff=%` },
      { ...validRequest, headers: { ...validRequest.headers, 'Idempotency-Key': 'repeated' } },
    ),
  );
  if (endpoint.body ?? endpoint.bodyFormat) {
    const headers = fc.record({ 'Content-Type': fc.oneof(fc.constant('application/json'), contentType) });
    variants.push(fc.record({ path: fc.constant(validRequest.path), headers, body: rawBody }));
  }
  return fc.oneof(...variants);
}
