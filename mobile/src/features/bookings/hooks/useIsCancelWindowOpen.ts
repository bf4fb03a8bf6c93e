import { isCancelWindowOpen } from '@buriti/contracts/rules/cancelWindow';
import { useServerNow } from './useServerNow';

export function useIsCancelWindowOpen(startsAt: string | null): boolean {
  const nowMs = useServerNow();
  return isCancelWindowOpen(startsAt === null ? null : new Date(startsAt), new Date(nowMs));
}
