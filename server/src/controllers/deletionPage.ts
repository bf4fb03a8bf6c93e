import { credentialsInput } from '@buriti/contracts/api/activation';
import type { deletionPageApi } from '@buriti/contracts/api/deletionPage';
import { collectFieldErrors, PARSE_OPTIONS } from '@buriti/contracts/fieldErrors';
import { codeField, type Language } from '@buriti/contracts/fields';
import type { Request } from 'express';
import type * as z from 'zod';
import type { Context } from '../context';
import { AppError, InvalidInputError } from '../errors';
import { previewDeletion } from '../services/account/previewDeletion';
import {
  createDeletionGrant,
  deleteGrantedAccount,
  deletionGrantSchema,
  sendDeletionCode,
} from '../services/account/webDeletion';
import { renderDeletionPage, type DeletionStep } from '../templates/deletionPage/renderDeletionPage';
import type { FileResult, PublicController } from './controller';

type PageController = PublicController<typeof deletionPageApi.showForm>;

interface FormStep<Input> {
  schema: z.ZodType<Input>;
  /** The step that shows the error when the form is refused. */
  retryStep: DeletionStep;
  handleInput: (context: Context, input: Input, language: Language) => Promise<DeletionStep>;
}

function negotiateLanguage(request: Request): Language {
  return request.acceptsLanguages('pt', 'en') === 'en' ? 'en' : 'pt-BR';
}

function readForm({ body }: Request): Record<string, string> {
  return Buffer.isBuffer(body) ? Object.fromEntries(new URLSearchParams(body.toString())) : {};
}

function wrapHtml(html: string): FileResult {
  return { contentType: 'text/html', content: Buffer.from(html) };
}

function createFormController<Input>({ schema, retryStep, handleInput }: FormStep<Input>): PageController {
  return async ({ context, query, request, response }) => {
    const language = query.language ?? negotiateLanguage(request);
    const form = readForm(request);
    try {
      const result = schema.safeParse(form, PARSE_OPTIONS);
      if (!result.success) throw new InvalidInputError(collectFieldErrors(result.error, 'body'));
      const step = await handleInput(context, result.data, language);
      return wrapHtml(renderDeletionPage({ language, form, step }));
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      response.status(error.status);
      response.locals.errorCode = error.code;
      return wrapHtml(renderDeletionPage({ language, form, step: retryStep, error }));
    }
  };
}

export const showForm: PageController = ({ query, request }) => {
  const language = query.language ?? negotiateLanguage(request);
  return wrapHtml(renderDeletionPage({ language, form: {}, step: { name: 'credentials' } }));
};

export const requestCode = createFormController({
  schema: credentialsInput,
  retryStep: { name: 'credentials' },
  async handleInput(context, credentials, language) {
    await sendDeletionCode(context, credentials, language);
    return { name: 'code' };
  },
});

export const verifyCode = createFormController({
  schema: credentialsInput.extend({ code: codeField }),
  retryStep: { name: 'code' },
  async handleInput(context, { code, ...credentials }) {
    const grant = await createDeletionGrant(context, credentials, code);
    return { name: 'preview', grant, preview: await previewDeletion(context, grant.memberId) };
  },
});

export const confirmDeletion = createFormController({
  schema: deletionGrantSchema,
  retryStep: { name: 'credentials' },
  async handleInput(context, grant) {
    await deleteGrantedAccount(context, grant);
    return { name: 'done' };
  },
});
