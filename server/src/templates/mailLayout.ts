import type { Language } from '@buriti/contracts/fields';
import { lightColors } from '@buriti/contracts/tokens';
import { Eta } from 'eta';
import type { MailContent } from '../integrations/mailer';

interface MailParts {
  subject: string;
  intro: string;
  code?: string;
  outro: string;
}

const FOOTERS: Record<Language, string> = {
  'pt-BR': 'O Buriti não é plano de saúde. Em uma emergência, ligue 192.',
  en: 'Buriti is not a health plan. In an emergency, call 192.',
};

const eta = new Eta();
const htmlTemplate = eta.compile(`<!doctype html>
<html lang="<%= it.language %>">
<body style="margin:0;padding:24px;background:${lightColors.page};font-family:Roboto,Arial,sans-serif">
<div style="max-width:480px;margin:auto;padding:32px;border-radius:24px;background:${lightColors.card}">
<p style="margin:0;font-size:24px;font-weight:700;color:${lightColors.primary}">Buriti</p>
<p style="font-size:16px;line-height:24px"><%= it.intro %></p>
<% if (it.code) { %>
<p style="font-size:32px;font-weight:700;letter-spacing:6px;color:${lightColors.price}"><%= it.code %></p>
<% } %>
<p style="font-size:16px;line-height:24px"><%= it.outro %></p>
<p style="margin:24px 0 0;font-size:12px;color:${lightColors.textSecondary}"><%= it.footer %></p>
</div>
</body>
</html>`);

export function renderMail(language: Language, parts: MailParts): MailContent {
  const footer = FOOTERS[language];
  return {
    subject: parts.subject,
    text: [parts.intro, parts.code, parts.outro, footer].filter(Boolean).join('\n\n'),
    html: eta.render(htmlTemplate, { ...parts, language, footer }),
  };
}
