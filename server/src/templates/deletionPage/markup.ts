import { deletionPageApi as api } from '@buriti/contracts/api/deletionPage';
import type { Endpoint } from '@buriti/contracts/endpoint';
import { DELETION_PAGE_STYLES } from './styles';

function buildLink({ path }: Endpoint): string {
  return `${path}?language=<%= it.language %>`;
}

/** Eta templates: the page, one for each step, and their partials. */
export const DELETION_PAGE_TEMPLATES = {
  '@page': `<!doctype html>
    <html lang="<%= it.language %>">
    <head>
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title><%= it.texts.titles[it.step.name] %> · Buriti</title>
      <link rel="icon" href="data:,">
      <style>${DELETION_PAGE_STYLES}</style>
    </head>
    <body>
      <header><div><p>Buriti</p><h1><%= it.texts.titles[it.step.name] %></h1></div></header>
      <main>
        <% if (it.errorMessage) { %><p role="alert"><%= it.errorMessage %></p><% } %>
        <%~ include('@' + it.step.name) %>
      </main>
      <footer><%= it.texts.footer %></footer>
    </body>
    </html>`,

  '@field': `<div>
      <% const hasError = Boolean(it.error?.fields?.[it.name]) %>
      <label for="<%= it.name %>"><%= it.texts.labels[it.name] %></label>
      <input required id="<%= it.name %>" name="<%= it.name %>" value="<%= it.form[it.name] ?? '' %>"
        inputmode="<%= it.inputMode %>" autocomplete="<%= it.autocomplete %>" autocapitalize="none"
        <% if (hasError) { %>aria-invalid="true" aria-describedby="<%= it.name %>-error"<% } %>>
      <% if (hasError) { %>
        <p id="<%= it.name %>-error" class="field-error"><%= it.texts.fieldErrors[it.name] %></p>
      <% } %>
    </div>`,

  '@hiddenCredentials': `
    <input type="hidden" name="cpf" value="<%= it.form.cpf ?? '' %>">
    <input type="hidden" name="workEmail" value="<%= it.form.workEmail ?? '' %>">`,

  '@retention': `
    <section><h2><%= it.texts.removedTitle %></h2><p><%= it.texts.removed %></p></section>
    <section><h2><%= it.texts.keptTitle %></h2><p><%= it.texts.kept %></p></section>`,

  '@credentials': `
    <section>
      <p><%= it.texts.intros.credentials %></p>
      <form method="post" action="${buildLink(api.requestCode)}">
        <%~ include('@field', { name: 'cpf', inputMode: 'numeric', autocomplete: 'off' }) %>
        <%~ include('@field', { name: 'workEmail', inputMode: 'email', autocomplete: 'email' }) %>
        <button><%= it.texts.sendCode %></button>
        <% const { code, name } = it.texts.otherLanguage %>
        <a lang="<%= code %>" href="${api.showForm.path}?language=<%= code %>"><%= name %></a>
      </form>
    </section>
    <%~ include('@retention') %>`,

  '@code': `
    <section>
      <p><%= it.texts.intros.code %></p>
      <form method="post" action="${buildLink(api.verifyCode)}">
        <%~ include('@hiddenCredentials') %>
        <%~ include('@field', { name: 'code', inputMode: 'numeric', autocomplete: 'one-time-code' }) %>
        <button><%= it.texts.verifyCode %></button>
      </form>
      <form method="post" action="${buildLink(api.requestCode)}">
        <%~ include('@hiddenCredentials') %>
        <button class="secondary"><%= it.texts.resendCode %></button>
      </form>
    </section>`,

  '@preview': `
    <% const { preview, grant } = it.step %>
    <% if (preview.keptVouchers.length > 0) { %>
      <section>
        <h2><%= it.texts.vouchersTitle %></h2>
        <p><%= it.texts.vouchers %></p>
        <% for (const voucher of preview.keptVouchers) { %>
          <p><strong><%= voucher.voucherCode %></strong> · <%= it.formatVisitTime(voucher.startsAt) %></p>
        <% } %>
      </section>
    <% } %>
    <% if (preview.refundedBookingCount > 0) { %>
      <section>
        <h2><%= it.texts.refundTitle %></h2>
        <p><%= it.texts.refundedBookings %>: <strong><%= preview.refundedBookingCount %></strong></p>
        <p><%= it.texts.refundAmount %>: <strong><%= it.formatMoney(preview.refundCents) %></strong></p>
      </section>
    <% } %>
    <%~ include('@retention') %>
    <section>
      <p><%= it.texts.intros.preview %></p>
      <form method="post" action="${buildLink(api.confirmDeletion)}">
        <% for (const [name, value] of Object.entries(grant)) { %>
          <input type="hidden" name="<%= name %>" value="<%= value %>">
        <% } %>
        <button class="danger"><%= it.texts.confirm %></button>
        <a href="${buildLink(api.showForm)}"><%= it.texts.cancel %></a>
      </form>
    </section>`,

  '@done': '<section><p><%= it.texts.intros.done %></p></section>',
};
