import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { extname } from 'node:path';

import tokens from '@cobbletale/brand/tokens.json' with { type: 'json' };
import { Router } from 'express';

import { resolveAssetPath } from '../assets';

const FONT_WEIGHTS = { regular: 400, medium: 500, semibold: 600, bold: 700 } as const;
const FONT_STYLES = ['regular', 'medium', 'semibold', 'bold'] as const;

/** The absolute path of one of Figtree's TrueType files. */
export function resolveFontPath(style: keyof typeof FONT_WEIGHTS): string {
  const family = tokens.fonts[style];
  const directory = family.replace('Figtree_', '');
  return createRequire(import.meta.url).resolve(
    `@expo-google-fonts/figtree/${directory}/${family}.ttf`,
  );
}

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
  const fontFaces = FONT_STYLES.map(
    (style) =>
      `@font-face { font-family: Figtree; font-weight: ${FONT_WEIGHTS[style]}; font-display: swap; src: url(figtree-${style}.ttf); }`,
  );
  const properties = [
    declareProperties('color', tokens.colors),
    declareProperties('size', tokens.sizes, 'px'),
    declareProperties('radius', tokens.radii, 'px'),
  ];
  const rules = readFileSync(resolveAssetPath('html/site.css'), 'utf8');
  return [...fontFaces, `:root { ${properties.join(' ')} }`, rules].join('\n');
}

/** Serves each of `files`, keyed by file name, from memory at `/static/NAME`. */
export function createStaticRouter(files: Record<string, string | Buffer>): Router {
  const router = Router();
  for (const [name, content] of Object.entries(files)) {
    router.get(`/static/${name}`, (_request, response) => {
      response.set('Cache-Control', 'public, max-age=3600').type(extname(name)).send(content);
    });
  }
  return router;
}

/** Serves what the layout links to. */
export function createLayoutAssetRouter(): Router {
  const fonts = FONT_STYLES.map((style) => [
    `figtree-${style}.ttf`,
    readFileSync(resolveFontPath(style)),
  ]);
  return createStaticRouter({
    ...Object.fromEntries(fonts),
    'site.css': buildSiteStylesheet(),
    'logo.png': readFileSync(resolveAssetPath('html/logo.png')),
  });
}
