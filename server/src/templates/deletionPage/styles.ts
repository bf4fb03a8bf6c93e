import { blue, darkColors, lightColors, radius, type ColorScheme } from '@buriti/contracts/tokens';

function declareColors(colors: ColorScheme): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

export const DELETION_PAGE_STYLES = `
:root { color-scheme: light dark; ${declareColors(lightColors)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(darkColors)} } }
* { box-sizing: border-box; margin: 0; }
body { font: 1rem/1.5 Roboto, -apple-system, Arial, sans-serif; color: var(--text); background: var(--page); }
header {
  color: ${lightColors.onPrimary}; border-radius: 0 0 ${radius.header}px ${radius.header}px;
  background: ${blue[700]} linear-gradient(135deg, ${blue[600]}, ${blue[700]}, ${blue[800]});
}
header > div, main, footer { max-width: 32rem; margin: auto; padding: 16px; }
header > div { padding-block: 28px; }
h1 { font-size: 1.5rem; line-height: 1.3; }
h2 { font-size: 1rem; }
main, section, form { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
section { padding: 20px; border-radius: ${radius.card}px; background: var(--card); }
section p, footer { color: var(--textSecondary); }
strong { color: var(--price); }
footer, form a { text-align: center; }
a { display: inline-block; padding: 10px; color: var(--primary); }
label { display: block; margin-bottom: 4px; font-size: 0.875rem; font-weight: 500; }
input, button { width: 100%; min-height: 52px; padding: 0 16px; font: inherit; }
input { border: 1px solid var(--inputBorder); border-radius: ${radius.input}px; background: none; }
button {
  border: 0; border-radius: ${radius.button}px; font-weight: 700; cursor: pointer;
  color: var(--onPrimary); background: var(--primary);
}
:focus-visible { outline: 2px solid var(--primary); outline-offset: 1px; }
button:active { opacity: 0.8; }
.secondary { color: var(--infoText); background: var(--infoTint); }
.danger { color: var(--card); background: var(--dangerText); }
.field-error { font-size: 0.875rem; color: var(--dangerText); }
[role='alert'] {
  padding: 12px 16px; border-radius: ${radius.input}px;
  color: var(--dangerText); background: var(--dangerTint);
}
`;
