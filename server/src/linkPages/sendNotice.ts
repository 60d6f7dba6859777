import { LIMITS, type AppLanguage } from '@cobbletale/domain';
import type { Response } from 'express';

import type { CodePurpose } from '../accounts/tables';
import { getAppLink } from '../html/appLinks';
import { sendPage, type IconName } from '../html/render';
import { PAGE_TEXT, type NoticeName } from './pageText';

const ICON_BY_NOTICE: Record<NoticeName, IconName> = {
  verify: 'mail',
  verified: 'check',
  verifyExpired: 'clock',
  reset: 'lock',
  passwordChanged: 'check',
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
  sendPage(response.set('Cache-Control', 'no-store'), {
    template: 'linkPages/templates/notice',
    language,
    title: text.notices[name].heading,
    meta: { robots: 'noindex' },
    data: {
      ...text.notices[name],
      text,
      form,
      icon: ICON_BY_NOTICE[name],
      minPasswordLength: LIMITS.password.min,
      appLink: getAppLink(form ? `/${form.purpose}?code=${encodeURIComponent(form.code)}` : '/'),
    },
  });
}
