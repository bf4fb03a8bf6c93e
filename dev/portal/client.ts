/// <reference lib="dom" />

const POLL_INTERVAL_MS = 1000;
const COPIED_STATE_MS = 1200;

let renderedInboxHtml = '';

async function refreshInbox(): Promise<void> {
  const response = await fetch('/inbox').catch(() => null);
  document.body.classList.toggle('disconnected', response === null);
  const inbox = document.getElementById('inbox');
  if (!response?.ok || !inbox) return;

  // The server's template escapes every field of a message.
  const html = await response.text();
  if (html === renderedInboxHtml) return;
  renderedInboxHtml = html;
  inbox.innerHTML = html;
  inbox.scrollTop = 0;
}

async function copyValue(button: HTMLElement, value: string): Promise<void> {
  await navigator.clipboard.writeText(value);
  button.classList.add('copied');
  setTimeout(() => button.classList.remove('copied'), COPIED_STATE_MS);
}

document.addEventListener('click', ({ target }) => {
  if (target instanceof HTMLElement && target.dataset.copy) void copyValue(target, target.dataset.copy);
});

void refreshInbox();
setInterval(() => void refreshInbox(), POLL_INTERVAL_MS);
