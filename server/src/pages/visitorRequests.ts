import type { Request } from 'express';

/** Crawlers, and the link previews of messaging apps. */
const ROBOT_USER_AGENT = /bot[/-]|telegrambot|crawler|spider|facebookexternalhit|whatsapp|preview/i;

/** Whether a person is opening the page, as opposed to a link preview or a browser's prefetch. */
export function isVisitorRequest(request: Request): boolean {
  return (
    request.method === 'GET' &&
    request.get('Sec-Purpose') === undefined &&
    !ROBOT_USER_AGENT.test(request.get('User-Agent') ?? '')
  );
}
