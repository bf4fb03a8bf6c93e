import { createRequire } from 'node:module';
import type * as English from '../../../../mobile/src/locales/en';

export type Texts = typeof English.en;

// The mobile workspace is CommonJS, so Node cannot import its named exports.
const requireModule = createRequire(import.meta.url);

export const { en } = requireModule('../../../../mobile/src/locales/en') as { en: Texts };
export const { ptBR } = requireModule('../../../../mobile/src/locales/pt-BR') as { ptBR: Texts };
