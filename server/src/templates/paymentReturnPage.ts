import { PAYMENT_RETURN_LINK } from '@buriti/contracts/api/payments';
import type { Language } from '@buriti/contracts/fields';
import { darkColors, lightColors, radius, type ColorScheme } from '@buriti/contracts/tokens';
import { Eta } from 'eta';

// The browser's return proves nothing about the payment, so the page states no result.
const TEXTS = {
  'pt-BR': {
    title: 'Continue no aplicativo',
    message: 'O resultado do pagamento aparece no Buriti. Você já pode fechar esta janela.',
    button: 'Voltar ao Buriti',
  },
  en: {
    title: 'Continue in the app',
    message: 'The result of your payment shows in Buriti. You can close this window now.',
    button: 'Back to Buriti',
  },
} satisfies Record<Language, object>;

function buildColorRules(colors: ColorScheme): string {
  return `body { background: ${colors.page}; color: ${colors.text}; }
    main { background: ${colors.card}; }
    p { color: ${colors.textSecondary}; }
    strong { color: ${colors.primary}; }
    a { background: ${colors.primary}; color: ${colors.onPrimary}; }`;
}

const eta = new Eta();
const template = eta.compile(`<!doctype html>
<html lang="<%= it.language %>">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<% if (it.opensApp) { %><meta http-equiv="refresh" content="0; url=${PAYMENT_RETURN_LINK}"><% } %>
<link rel="icon" href="data:,">
<title>Buriti</title>
<style>
  body { margin: 0; padding: 15vh 16px 16px; font: 16px/1.5 system-ui, sans-serif; text-align: center; }
  main { max-width: 360px; margin: auto; padding: 32px 24px; border-radius: ${radius.card}px; }
  strong { font-size: 28px; }
  h1 { margin: 16px 0 0; font-size: 20px; }
  a { display: block; margin-top: 24px; padding: 14px; border-radius: ${radius.button}px; font-weight: 700; text-decoration: none; }
  a:active { opacity: 0.8; }
  ${buildColorRules(lightColors)}
  @media (prefers-color-scheme: dark) { ${buildColorRules(darkColors)} }
</style>
</head>
<body>
<main>
<strong>Buriti</strong>
<h1><%= it.title %></h1>
<p><%= it.message %></p>
<a href="${PAYMENT_RETURN_LINK}"><%= it.button %></a>
</main>
</body>
</html>`);

/** With `opensApp`, the page follows the app's link by itself. A desktop browser would log an error for it. */
export function renderPaymentReturnPage(language: Language, opensApp: boolean): string {
  return eta.render(template, { ...TEXTS[language], language, opensApp });
}
