@import '@fontsource/poppins/latin-600.css';
@import '@fontsource/roboto/latin-400.css';
@import '@fontsource/roboto/latin-500.css';

:root {
  color-scheme: light dark;
}
body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  margin: 0;
  padding: 16px 24px;
  background: var(--page);
  color: var(--text);
  font:
    14px/20px Roboto,
    sans-serif;
}
iframe {
  width: 390px;
  max-width: 100%;
  height: clamp(568px, 100vh - 48px, 844px);
  border: 8px solid var(--frame);
  border-radius: 36px;
}
@media (width >= 920px) {
  iframe {
    position: sticky;
    top: 16px;
  }
}
main {
  display: grid;
  flex: 1 1 400px;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  gap: 12px;
  max-width: 860px;
}
header,
.wide,
.disconnected-notice {
  grid-column: 1 / -1;
}
header,
nav,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
}
h1,
h2 {
  margin: 0;
  font:
    600 16px/28px Poppins,
    sans-serif;
}
h1 {
  flex: 1;
  font-size: 22px;
}
small {
  color: var(--textSecondary);
  font:
    13px/18px Roboto,
    sans-serif;
}
h1 small,
summary small {
  display: block;
}
a,
button {
  border: 0;
  background: var(--infoTint);
  color: var(--infoText);
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}
a {
  padding: 12px 18px;
  border-radius: 22px;
  text-decoration: none;
}
a.primary {
  background: var(--primary);
  color: var(--onPrimary);
}
button {
  padding: 6px 10px;
  border-radius: 10px;
}
button.copied {
  background: var(--successTint);
  color: var(--successText);
}
section {
  padding: 14px 20px;
  border: 1px solid var(--line);
  border-radius: 24px;
  background: var(--card);
}
.row {
  padding: 5px 0;
}
.row + .row {
  border-top: 1px solid var(--line);
}
.row > :first-child {
  flex: 1;
}
.email {
  min-width: 160px;
}
#inbox {
  height: 164px;
  overflow-y: auto;
}
.empty {
  margin: 64px 0 0;
  color: var(--textSecondary);
  text-align: center;
}
.message {
  align-items: flex-start;
  overflow-wrap: anywhere;
}
.message summary {
  cursor: pointer;
}
.message p {
  white-space: pre-wrap;
}
.message button {
  font:
    600 20px/28px Poppins,
    sans-serif;
  letter-spacing: 3px;
}
.disconnected-notice {
  display: none;
  margin: 0;
  padding: 12px 20px;
  border-radius: 16px;
  background: var(--warningTint);
  color: var(--warningText);
}
.disconnected .disconnected-notice {
  display: block;
}
header img {
  border-radius: 14px;
}
strong {
  font-weight: 500;
}
