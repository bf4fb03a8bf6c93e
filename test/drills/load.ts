import { setTimeout } from 'node:timers/promises';
import type { Endpoint } from '@buriti/contracts/endpoint';
import type { ErrorResponse } from '@buriti/contracts/errors';
import { vi } from 'vitest';
import { ApiClient, type RawInput } from '../support/apiClient';
import { createMember, generateEmail } from '../support/factories/accounts';
import type { Cluster } from './cluster';
import { createScenarios, type ScenarioName } from './scenarios';

/** The phone app's own timeout. */
const CLIENT_TIMEOUT_MS = 20_000;
const THINK_TIME_MS = 100;
const USER_SCENARIOS: ScenarioName[] = [
  'booking',
  'booking',
  'booking',
  'booking',
  'referral',
  'signIn',
  'browsing',
];

export interface RequestRecord {
  scenario: ScenarioName;
  serverUrl: string;
  endpoint: Endpoint;
  /** An error code, 'ok', 'in_flight', 'timeout' or 'connection_lost'. */
  outcome: string;
}

class RecordingClient extends ApiClient {
  constructor(
    baseUrl: string,
    headers: Record<string, string>,
    private readonly scenario: ScenarioName,
    private readonly records: RequestRecord[],
  ) {
    super(baseUrl, headers);
  }

  override async sendRequest(endpoint: Endpoint, input?: RawInput): Promise<Response> {
    const record = { scenario: this.scenario, serverUrl: this.baseUrl, endpoint, outcome: 'in_flight' };
    this.records.push(record);
    try {
      const response = await Promise.race([
        super.sendRequest(endpoint, input),
        setTimeout(CLIENT_TIMEOUT_MS, null, { ref: false }),
      ]);
      if (response) {
        record.outcome = response.ok ? 'ok' : ((await response.clone().json()) as ErrorResponse).error.code;
        return response;
      }
      record.outcome = 'timeout';
    } catch {
      record.outcome = 'connection_lost';
    }
    throw new Error(`${endpoint.method} ${endpoint.path} ended with ${record.outcome}`);
  }
}

export type Load = Awaited<ReturnType<typeof startLoad>>;

/** Runs virtual users that repeat their scenario, each time as a new member and on the next server. */
export async function startLoad({ stack, servers }: Cluster) {
  const scenarios = await createScenarios(stack);
  const users = USER_SCENARIOS.map((scenario, index) => ({ scenario, index, iterationCount: 0 }));
  const records: RequestRecord[] = [];
  let serverUrls = servers.map(({ url }) => url);
  let isRunning = true;

  async function runUser(user: (typeof users)[number]): Promise<void> {
    while (isRunning) {
      const member = await createMember(stack, { personal_email: generateEmail(), language: 'en' });
      const url = serverUrls[(user.index + user.iterationCount) % serverUrls.length];
      if (!url) throw new Error('No server is left in the rotation');
      const api = new RecordingClient(url, member.api.headers, user.scenario, records);
      // The failed request is in `records`.
      await scenarios[user.scenario]({ ...member, api }).catch(() => undefined);
      user.iterationCount++;
      await setTimeout(THINK_TIME_MS);
    }
  }
  const completion = Promise.all(users.map(runUser));

  return {
    records,
    /** What a load balancer does when a health check fails. */
    removeServer(removedUrl: string): void {
      serverUrls = serverUrls.filter((url) => url !== removedUrl);
    },
    /** Resolves once every user has finished `count` more iterations. */
    async waitForIterations(count: number): Promise<void> {
      const targets = users.map((user) => ({ user, targetCount: user.iterationCount + count }));
      await vi.waitUntil(() => targets.every(({ user, targetCount }) => user.iterationCount >= targetCount), {
        timeout: 300_000,
      });
    },
    async stop(): Promise<void> {
      isRunning = false;
      await completion;
    },
  };
}
