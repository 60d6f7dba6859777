import { endpoints, type AppLanguage } from '@cobbletale/domain';
import { Router, urlencoded, type ErrorRequestHandler, type RequestHandler } from 'express';

import { redeemResetCode, redeemVerificationCode } from '../accounts/codeRedemption';
import { getCodeOwner } from '../accounts/mailedCodes';
import type { CodePurpose } from '../accounts/tables';
import type { ServerContext } from '../context';
import { getRequestLanguage } from '../html/render';
import { createErrorHandler } from '../http/refusals';
import { getClientNetwork } from '../rateLimits/clientNetwork';
import { sendNotice } from './sendNotice';

/** The pages that mailed links open. A GET spends no code, because mail scanners follow links. */
export function createLinkPageRouter(context: ServerContext): Router {
  async function readValidCode(
    purpose: CodePurpose,
    fields: unknown,
  ): Promise<{ code: string; language: AppLanguage }> {
    const { code } = endpoints.verifyEmail.body.catch({ code: '' }).parse(fields);
    const { language } = await getCodeOwner(context.db, purpose, code);
    return { code, language };
  }

  function createFormHandler(purpose: CodePurpose): RequestHandler {
    return async (request, response) => {
      const { code, language } = await readValidCode(purpose, request.query);
      sendNotice(response, language, purpose, { purpose, code, isInvalid: false });
    };
  }

  function createFailureHandler(purpose: CodePurpose): ErrorRequestHandler {
    return createErrorHandler(context.logger, (refusal, request, response) => {
      const notice = refusal.code === 'invalid_code' ? (`${purpose}Expired` as const) : 'failed';
      sendNotice(response, getRequestLanguage(request), notice);
    });
  }

  const submitVerification: RequestHandler = async (request, response) => {
    const { code, language } = await readValidCode('verify', request.body);
    await redeemVerificationCode(context, { code, network: getClientNetwork(request) });
    sendNotice(response, language, 'verified');
  };

  const submitPassword: RequestHandler = async (request, response) => {
    const { code, language } = await readValidCode('reset', request.body);
    const { data: form } = endpoints.resetPassword.body.safeParse(request.body);
    if (!form) {
      sendNotice(response.status(422), language, 'reset', {
        purpose: 'reset',
        code,
        isInvalid: true,
      });
      return;
    }
    await redeemResetCode(context, { ...form, network: getClientNetwork(request) });
    sendNotice(response, language, 'passwordChanged');
  };

  return Router()
    .get('/verify', createFormHandler('verify'), createFailureHandler('verify'))
    .post('/verify', urlencoded(), submitVerification, createFailureHandler('verify'))
    .get('/reset', createFormHandler('reset'), createFailureHandler('reset'))
    .post('/reset', urlencoded(), submitPassword, createFailureHandler('reset'));
}
