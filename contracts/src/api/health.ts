import * as z from 'zod';
import { defineEndpoint, wrapItem } from '../endpoint';

const healthResponse = wrapItem(z.object({ status: z.literal('ok') }));

export const healthApi = {
  checkLiveness: defineEndpoint({
    method: 'get',
    path: '/health/live',
    summary: 'Check that the process responds',
    response: healthResponse,
  }),
  checkReadiness: defineEndpoint({
    method: 'get',
    path: '/health/ready',
    summary: 'Check that the process can query its database',
    response: healthResponse,
  }),
};
