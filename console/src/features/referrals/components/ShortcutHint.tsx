import { SHORTCUTS, type ShortcutName } from '../shortcuts';

/** Hidden on touch screens, and from screen readers, which get the same keys from ShortcutList. */
export function ShortcutHint({ name }: { name: ShortcutName }) {
  return (
    <kbd
      aria-hidden
      className="hidden rounded-md border border-current/40 px-1.5 font-sans text-xs font-normal sm:pointer-fine:inline"
    >
      {SHORTCUTS[name]}
    </kbd>
  );
}
