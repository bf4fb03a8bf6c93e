import express, { type Express } from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from './context';

const BACKLOG_GAUGES = [
  {
    name: 'buriti_job_backlog',
    help: 'Jobs that are due and not finished.',
    sql: 'select count(*) as value from graphile_worker.jobs where run_at <= :now and attempts < max_attempts',
  },
  {
    name: 'buriti_jobs_failing',
    help: 'Jobs whose last attempt failed.',
    sql: 'select count(*) as value from graphile_worker.jobs where last_error is not null',
  },
  {
    name: 'buriti_oldest_unsettled_payment_seconds',
    help: 'Age of the oldest payment that the server is still waiting on.',
    sql: `select extract(epoch from :now - min(created_at)) as value from payments where status = 'pending'`,
  },
  {
    name: 'buriti_oldest_unsettled_refund_seconds',
    help: 'Age of the oldest refund whose payment is not yet refunded.',
    sql: `select extract(epoch from :now - min(refunds.created_at)) as value
          from refunds join payments on payments.id = refunds.payment_id
          where refunds.status <> 'done' and payments.status <> 'refunded'`,
  },
];

export interface Metrics {
  requestDuration: Histogram<'method' | 'route' | 'status'>;
  /** Serves GET /metrics. It listens on its own port, apart from the public one. */
  app: Express;
}

/** Returns NaN while the database is unavailable, so that the other metrics are still served. */
async function queryGaugeValue({ db, clock, logger }: Context, sql: string): Promise<number> {
  try {
    const { rows } = await db.raw<{ rows: { value: unknown }[] }>(sql, { now: clock.now() });
    return Number(rows[0]?.value ?? 0);
  } catch (error) {
    logger.warn('metric query failed', { error });
    return NaN;
  }
}

export function createMetrics(context: Context): Metrics {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const requestDuration = new Histogram({
    name: 'buriti_http_request_duration_seconds',
    help: 'HTTP request latency.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  for (const { name, help, sql } of BACKLOG_GAUGES) {
    new Gauge({
      name,
      help,
      registers: [registry],
      async collect() {
        this.set(await queryGaugeValue(context, sql));
      },
    });
  }

  const app = express().disable('x-powered-by');
  app.get('/metrics', async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
  return { requestDuration, app };
}
