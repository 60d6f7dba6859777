import { LIMITS, type AppLanguage } from '@cobbletale/domain';
import type { Response } from 'express';

import type { CodePurpose } from '../accounts/tables';
import { sendPage } from '../html/render';
import { PAGE_TEXT, type NoticeName } from './pageText';

const APP_URL = 'cobbletale://';

const ICON_PATHS = {
  mail: 'M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM3.5 7.5 12 13l8.5-5.5',
  lock: 'M7 10h10a2 2 0 0 1 2 2v7a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-7a2 2 0 0 1 2-2zM8 10V7a4 4 0 0 1 8 0v3M12 14.5v2',
  done: 'M4.5 12.5 9.5 17.5 19.5 7',
  clock: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7.5V12l3 2',
};

const ICON_BY_NOTICE: Record<NoticeName, keyof typeof ICON_PATHS> = {
  verify: 'mail',
  verified: 'done',
  verifyExpired: 'clock',
  reset: 'lock',
  passwordChanged: 'done',
  resetExpired: 'clock',
  failed: 'clock',
};

export type CodeForm = { purpose: CodePurpose; code: string; email: string; isInvalid: boolean };

export function sendNotice(
  response: Response,
  language: AppLanguage,
  name: NoticeName,
  form?: CodeForm,
): void {
  const text = PAGE_TEXT[language];
  const icon = ICON_BY_NOTICE[name];
  sendPage(response.set('Cache-Control', 'no-store'), {
    template: 'linkPages/templates/notice',
    language,
    title: text.notices[name].heading,
    meta: { robots: 'noindex' },
    data: {
      ...text.notices[name],
      text,
      form,
      icon,
      iconPath: ICON_PATHS[icon],
      minPasswordLength: LIMITS.password.min,
      appLink: form ? `${APP_URL}${form.purpose}?code=${encodeURIComponent(form.code)}` : APP_URL,
    },
  });
}
