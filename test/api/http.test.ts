import { memberApi } from '@buriti/contracts/api/member';
import { openApiEndpoint } from '@buriti/contracts/api/openApi';
import { routes } from '@buriti/server/routes/index';
import { describe, expect, test } from 'vitest';
import { createMember } from '../support/factories/accounts';
import { setUpStack } from '../support/setUpStack';

const RATE_LIMIT = 5;
const stack = await setUpStack({ environment: { RATE_LIMIT_PER_MINUTE: String(RATE_LIMIT) } });

describe('unreadable requests', () => {
  test.each([
    ['broken JSON', 400, 'malformed_request', 'application/json', '{"cpf":'],
    ['a body over 64 KB', 413, 'body_too_large', 'application/json', `"${'a'.repeat(70_000)}"`],
    [
      'a deeply nested body',
      400,
      'invalid_input',
      'application/json',
      '['.repeat(30_000) + ']'.repeat(30_000),
    ],
    ['a form body', 415, 'unsupported_media_type', 'application/x-www-form-urlencoded', 'cpf=1'],
  ])('%s gets %i', async (_name, status, code, contentType, body) => {
    const response = await fetch(`${stack.url}/activation/check`, {
      method: 'POST',
      headers: { 'Content-Type': contentType },
      body,
    });
    expect(response.status).toBe(status);
    expect(await response.json()).toMatchObject({ error: { code } });
  });

  test('an unknown path gets a JSON 404', async () => {
    expect(await (await fetch(`${stack.url}/unknown`)).json()).toMatchObject({
      error: { code: 'not_found' },
    });
  });
});

describe('rate limit', () => {
  async function createRateLimitedMember() {
    const member = await createMember(stack);
    for (let index = 0; index < RATE_LIMIT; index++) await member.api.call(memberApi.getMember);
    return member;
  }

  test('a request past the limit gets 429 with Retry-After', async () => {
    const response = await (await createRateLimitedMember()).api.sendRequest(memberApi.getMember);
    expect(response.status).toBe(429);
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  test('another member at the same address is not affected', async () => {
    await createRateLimitedMember();
    const response = await (await createMember(stack)).api.sendRequest(memberApi.getMember);
    expect(response.status).toBe(200);
  });
});

test('responses forbid caching', async () => {
  const response = await (await createMember(stack)).api.sendRequest(memberApi.getMember);
  expect(response.headers.get('Cache-Control')).toBe('no-store');
});

describe('OpenAPI document', () => {
  test('has one operation for each other route', async () => {
    const { paths } = await stack.api.call(openApiEndpoint);
    expect(Object.values(paths).flatMap((operations) => Object.keys(operations))).toHaveLength(
      routes.length - 1,
    );
  });

  test('takes request fields from the contracts', async () => {
    const { paths } = await stack.api.call(openApiEndpoint);
    expect(paths['/me']?.put).toHaveProperty(
      ['requestBody', 'content', 'application/json', 'schema', 'required'],
      ['name', 'birthDate', 'phone', 'city'],
    );
  });
});
