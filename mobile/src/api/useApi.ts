import { useSession } from '../providers/sessionContext';
import type { ApiClient } from './client';

export function useApi(): ApiClient {
  return useSession().api;
}
