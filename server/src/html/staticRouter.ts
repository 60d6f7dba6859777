import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, extname, join } from 'node:path';

import tokens from '@cobbletale/brand/tokens.json' with { type: 'json' };
import { Router, static as serveStatic } from 'express';

import { resolveAssetPath } from '../assets';

const FONT_STYLESHEET_PATH = createRequire(import.meta.url).resolve('@fontsource-variable/figtree');
const MAX_AGE_SEC = 3600;

function declareProperties(
  prefix: string,
  values: Record<string, string | number>,
  unit = '',
): string {
  return Object.entries(values)
    .map(([name, value]) => `--${prefix}-${name}: ${value}${unit};`)
    .join(' ');
}

/** The brand's fonts and tokens, such as `--color-accent` and `--radius-card`, then `site.css`. */
function buildSiteStylesheet(): string {
  const fontFaces = readFileSync(FONT_STYLESHEET_PATH, 'utf8');
  const properties = [
    declareProperties('color', tokens.colors),
    declareProperties('size', tokens.sizes, 'px'),
    declareProperties('radius', tokens.radii, 'px'),
  ];
  const rules = readFileSync(resolveAssetPath('html/site.css'), 'utf8');
  return [fontFaces, `:root { ${properties.join(' ')} }`, rules].join('\n');
}

/** Serves each of `files`, keyed by file name, from memory at `/static/NAME`. */
export function createStaticRouter(files: Record<string, string | Buffer>): Router {
  const router = Router();
  for (const [name, content] of Object.entries(files)) {
    router.get(`/static/${name}`, (_request, response) => {
      response
        .set('Cache-Control', `public, max-age=${MAX_AGE_SEC}`)
        .type(extname(name))
        .send(content);
    });
  }
  return router;
}

/** Serves what the layout links to. */
export function createLayoutAssetRouter(): Router {
  const fontDirectory = join(dirname(FONT_STYLESHEET_PATH), 'files');
  return createStaticRouter({
    'site.css': buildSiteStylesheet(),
    'logo.png': readFileSync(resolveAssetPath('html/logo.png')),
  }).use('/static/files', serveStatic(fontDirectory, { maxAge: MAX_AGE_SEC * 1000 }));
}
