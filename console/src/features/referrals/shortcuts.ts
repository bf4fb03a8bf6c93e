import { useEffect, useEffectEvent } from 'react';

/**
 * Each has a modifier, so that it also works while typing. The letters avoid the browsers' own Alt+D, E and F,
 * and the Option keys that type Portuguese accents on a Mac.
 */
export const SHORTCUTS = {
  claim: 'Alt+A',
  search: 'Alt+B',
  cycleStatus: 'Alt+S',
  note: 'Alt+M',
  send: 'Ctrl+Enter',
  previousPage: 'Alt+J',
  nextPage: 'Alt+K',
  zoomIn: 'Alt+Z',
  zoomOut: 'Alt+X',
  rotate: 'Alt+R',
} as const;
export type ShortcutName = keyof typeof SHORTCUTS;

/** Reads `code`, because on a Mac the Option key changes `key` to another character. */
function formatKeystroke(event: KeyboardEvent): string {
  const modifiers = [
    (event.ctrlKey || event.metaKey) && 'Ctrl',
    event.altKey && 'Alt',
    event.shiftKey && 'Shift',
  ];
  return [...modifiers.filter(Boolean), event.code.replace(/^(Key|Numpad)/, '')].join('+');
}

export function useShortcut(name: ShortcutName, onPress: () => void): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const isInDialog = event.target instanceof Element && event.target.closest('[aria-modal]') !== null;
    if (isInDialog || formatKeystroke(event) !== SHORTCUTS[name]) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent) => handleKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);
}
