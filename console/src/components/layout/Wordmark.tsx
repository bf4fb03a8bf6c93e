import { BrandMark } from './BrandMark';

/** For dark backgrounds. */
export function Wordmark() {
  return (
    <span className="flex items-center gap-2.5 font-heading text-2xl font-bold text-white">
      <BrandMark className="size-9 text-blue-300" />
      Buriti
    </span>
  );
}
