import path from 'node:path';
import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
import { blue, darkColors, lightColors } from '@buriti/contracts/tokens';
import { startHttpServer } from '@buriti/server/httpServer';
import { build } from 'esbuild';
import { Eta } from 'eta';
import express from 'express';
import { TEST_CARDS } from '../gateway/testCards';
import { extractCode, type InboxMessage } from '../inbox/smtpInbox';
import { LOOPBACK_ADDRESS } from '../launcher/network';
import { MEMBER_LOGINS, STAFF_LOGINS } from '../seed/testLogins';

const MAX_LISTED_MESSAGE_COUNT = 30;
const ICON_PATH = '../../mobile/assets/icon.png';

interface PortalOptions {
  port: number;
  /** Oldest first. Read again on every request. */
  messages: InboxMessage[];
  links: { appUrl: string; apiUrl: string; consoleUrl: string; expoGoUrl: string | null };
}

/** Bundles the page's script, style sheet, fonts and icon in memory. */
async function buildAssets() {
  const { outputFiles } = await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: ['client.ts', 'styles.css', ICON_PATH],
    entryNames: '[name]',
    loader: { '.woff': 'file', '.woff2': 'file', '.png': 'copy' },
    outdir: 'assets',
    bundle: true,
    write: false,
  });
  return outputFiles;
}

/** Serves the development page. It shows sign-in codes, so it listens on loopback even with --lan. */
export async function startPortal({ port, messages, links }: PortalOptions) {
  const eta = new Eta({ views: path.join(import.meta.dirname, 'views') });
  const app = express();

  app.get('/', (_request, response) => {
    response.send(
      eta.render('page', {
        ...links,
        palettes: { blue, light: lightColors, dark: darkColors },
        memberLogins: Object.values(MEMBER_LOGINS).map((login) => ({ ...login, cpf: formatCpf(login.cpf) })),
        staffLogins: STAFF_LOGINS,
        cards: Object.values(TEST_CARDS),
      }),
    );
  });

  app.get('/inbox', (_request, response) => {
    const newestMessages = messages.slice(-MAX_LISTED_MESSAGE_COUNT).reverse();
    response.send(
      eta.render('inbox', {
        messages: newestMessages.map((message) => ({ ...message, code: extractCode(message) })),
      }),
    );
  });

  for (const asset of await buildAssets()) {
    const { base, ext } = path.parse(asset.path);
    app.get(`/assets/${base}`, (_request, response) => {
      response.type(ext).send(Buffer.from(asset.contents));
    });
  }

  const server = await startHttpServer(app, LOOPBACK_ADDRESS, port);
  return { url: `http://${LOOPBACK_ADDRESS}:${server.port}`, stop: () => server.close(0) };
}
