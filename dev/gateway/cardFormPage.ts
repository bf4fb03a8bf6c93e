import { getInstalmentCents } from '@buriti/contracts/rules/instalments';
import { formatMoney } from '@buriti/contracts/rules/money';
import { Eta } from 'eta';
import type { Checkout } from './ledger';
import { LATE_APPROVAL_SECONDS, TEST_CARDS, type TestCard } from './testCards';

const eta = new Eta();

eta.loadTemplate(
  '@layout',
  `<!doctype html>
<html lang="pt-BR">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Pagamento de teste</title>
<style>
  * { box-sizing: border-box; }
  body { margin: 0; padding: 16px; background: #f3f4f6; color: #111827; font: 16px/1.5 system-ui, sans-serif; }
  main { max-width: 420px; margin: auto; padding: 20px; border-radius: 16px; background: #fff; }
  h1 { margin: 12px 0 0; font-size: 20px; }
  h2 { margin: 24px 0 4px; font-size: 14px; }
  p { margin: 0; }
  label { display: block; margin: 16px 0 4px; font-size: 14px; font-weight: 600; }
  input { width: 100%; height: 48px; padding: 0 12px; border: 1px solid #6b7280; border-radius: 8px; font: inherit; }
  input[aria-invalid="true"] { border-color: #991b1b; }
  ul { margin: 0; padding: 0; font-size: 13px; list-style: none; }
  li { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 8px; padding: 6px 0; border-top: 1px solid #e5e7eb; }
  code { user-select: all; }
  .badge { display: inline-block; padding: 2px 10px; border-radius: 12px; background: #fef3c7; color: #92400e; font-size: 13px; }
  .amount { font-size: 32px; font-weight: 700; }
  .secondary { color: #4b5563; }
  .error { margin-top: 4px; color: #991b1b; font-size: 14px; }
  .columns { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
  .button { display: block; width: 100%; margin-top: 24px; padding: 14px; border: 0; border-radius: 8px; background: #0f766e;
    color: #fff; font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer; }
  .button:active { background: #115e59; }
</style>
</head>
<body><main><p class="badge">Ambiente de teste: nada é cobrado</p><%~ it.body %></main></body>
</html>`,
);

const formTemplate = eta.compile(`<% layout('@layout') %>
<h1>Pagamento com cartão</h1>
<p class="amount"><%= it.total %></p>
<p class="secondary"><%= it.plan %></p>
<form method="post" autocomplete="off">
  <label for="cardNumber">Número do cartão</label>
  <input id="cardNumber" name="cardNumber" inputmode="numeric" required autofocus value="<%= it.rejectedNumber ?? '' %>"
    aria-invalid="<%= it.rejectedNumber !== undefined %>" aria-describedby="cardError">
  <p id="cardError" class="error" role="alert"><% if (it.rejectedNumber !== undefined) { %>Use um dos cartões de teste abaixo.<% } %></p>
  <label for="holderName">Nome no cartão</label>
  <input id="holderName" required value="Pessoa de Teste">
  <div class="columns">
    <div><label for="expiry">Validade</label><input id="expiry" required placeholder="MM/AA" value="12/39"></div>
    <div><label for="securityCode">CVV</label><input id="securityCode" inputmode="numeric" required value="123"></div>
  </div>
  <button class="button">Pagar <%= it.total %></button>
</form>
<h2>Cartões de teste</h2>
<ul>
<% for (const card of it.cards) { %>
  <li><code><%= card.number %></code> <span class="secondary"><%= card.label %></span></li>
<% } %>
</ul>`);

const closedTemplate = eta.compile(`<% layout('@layout') %>
<h1>Este pagamento expirou</h1>
<p class="secondary">Nada foi cobrado. Volte ao aplicativo para tentar de novo.</p>
<a class="button" href="<%= it.returnUrl %>">Voltar</a>`);

function describeOutcome({ outcome, declineReason }: TestCard): string {
  return declineReason ?? (outcome === 'late' ? `Aprova após ${LATE_APPROVAL_SECONDS} s` : 'Aprova');
}

/** `rejectedNumber` is a submitted card number that matches no test card. */
export function renderCardForm({ amountCents, instalments }: Checkout, rejectedNumber?: string): string {
  const instalment = formatMoney(getInstalmentCents(amountCents, instalments), 'pt-BR');
  return eta.render(formTemplate, {
    total: formatMoney(amountCents, 'pt-BR'),
    plan: instalments === 1 ? 'À vista' : `${instalments}× de ${instalment} sem juros`,
    rejectedNumber,
    cards: Object.values(TEST_CARDS).map((card) => ({ number: card.number, label: describeOutcome(card) })),
  });
}

export function renderClosedPage({ returnUrl }: Checkout): string {
  return eta.render(closedTemplate, { returnUrl });
}
