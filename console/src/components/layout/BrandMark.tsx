import { MARK_PATH, MARK_SIZE } from '@buriti/contracts/markPath';

export function BrandMark({ className }: { className: string }) {
  return (
    <svg aria-hidden viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`} className={className}>
      <path d={MARK_PATH} fill="currentColor" />
    </svg>
  );
}
