import tokens from '@cobbletale/brand/tokens.json' with { type: 'json' };
import type { AppLanguage } from '@cobbletale/domain';

import type { CodePurpose } from '../accounts/tables';
import { renderTemplate } from '../html/render';
import type { Decision, DecisionSubject } from './decisions';
import { DECISION_TEXT } from './decisionText';
import { MAIL_TEXT } from './mailText';

export type MailContent = { subject: string; text: string; html: string };

type MailParts = {
  subject: string;
  heading: string;
  body: string;
  /** Text that users wrote. It is escaped, and never part of a header. */
  quotes: { label: string; text: string }[];
  button?: { label: string; link: string };
  footnote: string;
};

function renderMail(language: AppLanguage, parts: MailParts): MailContent {
  const { linkHint, tagline } = MAIL_TEXT[language];
  const { subject, heading, body, quotes, button, footnote } = parts;
  const paragraphs = [
    heading,
    body,
    ...quotes.map(({ label, text }) => `${label}\n${text}`),
    ...(button ? [button.link] : []),
    footnote,
    `Cobbletale · ${tagline}`,
  ];
  return {
    subject,
    text: paragraphs.join('\n\n'),
    html: renderTemplate('mail/templates/mail', {
      ...parts,
      linkHint,
      tagline,
      language,
      colors: tokens.colors,
    }),
  };
}

/** Holds no display name: anyone can sign up with a stranger's address and choose that text. */
export function composeCodeMail(
  purpose: CodePurpose,
  language: AppLanguage,
  link: string,
): MailContent {
  const { action, ...text } = MAIL_TEXT[language][purpose];
  return renderMail(language, { ...text, quotes: [], button: { label: action, link } });
}

export function composeDecisionMail(
  decision: Decision,
  language: AppLanguage,
  { kind, name, reason, note }: DecisionSubject,
): MailContent {
  const { labels, reasons, [decision]: text } = DECISION_TEXT[language];
  const quotes = [{ label: labels[kind], text: name }];
  if (reason !== null) quotes.push({ label: labels.reason, text: reasons[reason] });
  if (note !== '') quotes.push({ label: labels.note, text: note });
  return renderMail(language, { ...text, quotes });
}
