import tokens from '@cobbletale/brand/tokens.json' with { type: 'json' };
import type { AppLanguage } from '@cobbletale/domain';

import type { CodePurpose } from '../accounts/tables';
import { renderTemplate } from '../html/render';
import { MAIL_TEXT } from './mailText';

type MailContent = { subject: string; text: string; html: string };

/** Holds no display name: anyone can sign up with a stranger's address and choose that text. */
export function composeMail(
  purpose: CodePurpose,
  language: AppLanguage,
  link: string,
): MailContent {
  const { linkHint, tagline, [purpose]: text } = MAIL_TEXT[language];
  return {
    subject: text.subject,
    text: [text.heading, text.body, link, text.footnote, `Cobbletale · ${tagline}`].join('\n\n'),
    html: renderTemplate('mail/templates/linkMail', {
      ...text,
      linkHint,
      tagline,
      language,
      link,
      colors: tokens.colors,
    }),
  };
}
