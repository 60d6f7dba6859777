import tokens from '@cobbletale/brand/tokens.json' with { type: 'json' };
import { APP_LANGUAGES, appLanguageSchema, type AppLanguage } from '@cobbletale/domain';
import { Eta } from 'eta';
import type { Request, Response } from 'express';
import feather, { type FeatherIconNames } from 'feather-icons';

import { resolveAssetPath } from '../assets';

const eta = new Eta({ views: resolveAssetPath('.'), autoEscape: true, cache: true });

type Page = {
  /** The body's template: its path under `src/`, without `.eta`. */
  template: string;
  /** The template's `it`, which also has `renderIcon`. */
  data: object;
  language: AppLanguage;
  title: string;
  /** The URL paths of stylesheets to load after `site.css`. */
  stylesheets?: string[];
  /** `<meta>` tags by name. A name that starts with `og:` becomes a `property`. */
  meta?: Record<string, string>;
};

/** In a template, `<%= %>` escapes its value and `<%~ %>` does not. */
export function renderTemplate(template: string, data: object): string {
  return eta.render(template, data);
}

export type IconName = FeatherIconNames;

function renderIcon(name: IconName, className = 'icon'): string {
  return `<svg class="${className}" viewBox="0 0 24 24" aria-hidden="true">${feather.icons[name].contents}</svg>`;
}

/** Sends a page within the shared layout. */
export function sendPage(
  response: Response,
  { template, data, language, title, stylesheets = [], meta = {} }: Page,
): void {
  const body = renderTemplate(template, { ...data, renderIcon });
  const themeColor = tokens.colors.ground;
  response.vary('Accept-Language').type('html').send(
    renderTemplate('html/templates/layout', {
      body,
      language,
      title,
      stylesheets,
      meta,
      themeColor,
    }),
  );
}

/** The best match for the `Accept-Language` header; English when there is none. */
export function getRequestLanguage(request: Request): AppLanguage {
  return appLanguageSchema.catch('en').parse(request.acceptsLanguages(...APP_LANGUAGES));
}
