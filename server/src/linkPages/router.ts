import { endpoints, type AppLanguage } from '@cobbletale/domain';
import { Router, urlencoded, type ErrorRequestHandler, type RequestHandler } from 'express';

import { redeemResetCode, redeemVerificationCode } from '../accounts/codeRedemption';
import { getCodeOwner } from '../accounts/mailedCodes';
import type { CodePurpose } from '../accounts/tables';
import type { ServerContext } from '../context';
import { getRequestLanguage } from '../html/render';
import { createErrorHandler } from '../http/refusals';
import { getClientNetwork } from '../rateLimits/clientNetwork';
import { sendNotice, type CodeForm } from './sendNotice';

/** The pages that mailed links open. A GET spends no code, because mail scanners follow links. */
export function createLinkPageRouter(context: ServerContext): Router {
  async function loadForm(
    purpose: CodePurpose,
    fields: unknown,
  ): Promise<{ form: CodeForm; language: AppLanguage }> {
    const { code } = endpoints.verifyEmail.body.catch({ code: '' }).parse(fields);
    const { email, language } = await getCodeOwner(context.db, purpose, code);
    return { form: { purpose, code, email, isInvalid: false }, language };
  }

  function createFormHandler(purpose: CodePurpose): RequestHandler {
    return async (request, response) => {
      const { form, language } = await loadForm(purpose, request.query);
      sendNotice(response, language, purpose, form);
    };
  }

  function createFailureHandler(purpose: CodePurpose): ErrorRequestHandler {
    return createErrorHandler(context.logger, (refusal, request, response) => {
      const notice = refusal.code === 'invalid_code' ? (`${purpose}Expired` as const) : 'failed';
      sendNotice(response, getRequestLanguage(request), notice);
    });
  }

  const submitVerification: RequestHandler = async (request, response) => {
    const { form, language } = await loadForm('verify', request.body);
    await redeemVerificationCode(context, { code: form.code, network: getClientNetwork(request) });
    sendNotice(response, language, 'verified');
  };

  const submitPassword: RequestHandler = async (request, response) => {
    const { form, language } = await loadForm('reset', request.body);
    const { data: submission } = endpoints.resetPassword.body.safeParse(request.body);
    if (!submission) {
      sendNotice(response.status(422), language, 'reset', { ...form, isInvalid: true });
      return;
    }
    await redeemResetCode(context, { ...submission, network: getClientNetwork(request) });
    sendNotice(response, language, 'passwordChanged');
  };

  return Router()
    .get('/verify', createFormHandler('verify'), createFailureHandler('verify'))
    .post('/verify', urlencoded(), submitVerification, createFailureHandler('verify'))
    .get('/reset', createFormHandler('reset'), createFailureHandler('reset'))
    .post('/reset', urlencoded(), submitPassword, createFailureHandler('reset'));
}
