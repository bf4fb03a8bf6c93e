import type { ColorScheme } from '@buriti/contracts/tokens';

export function declareColorVariables(colors: ColorScheme): Record<string, string> {
  return Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--${name}`, color]));
}

/** Returns a CSS value that follows the system's light or dark setting. */
export function getColorVariable(name: keyof ColorScheme): string {
  return `var(--${name})`;
}
