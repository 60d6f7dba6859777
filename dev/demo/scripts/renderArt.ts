import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { type Picture, renderPicture } from '../art/kit/render';

const ART_DIRECTORY = path.resolve(import.meta.dirname, '../art');
const MEDIA_DIRECTORY = path.resolve(import.meta.dirname, '../media');

function getIndexPath(slug: string): string {
  return path.join(ART_DIRECTORY, slug, 'index.ts');
}

/** `target` is `slug` for all of an experience's pictures, or `slug/name` for one. */
async function renderTarget(target: string): Promise<void> {
  const [slug = '', name] = target.split('/');
  const { pictures }: { pictures: Picture[] } = await import(
    pathToFileURL(getIndexPath(slug)).href
  );
  const selected = pictures.filter((picture) => !name || picture.name === name);
  if (selected.length === 0) throw new Error(`No picture matches target "${target}"`);
  for (const picture of selected) {
    const file = `${slug}/${picture.name}.webp`;
    const byteCount = await renderPicture(picture, path.join(MEDIA_DIRECTORY, file));
    console.log(`${file} ${Math.round(byteCount / 1000)} kB`);
  }
}

const allSlugs = readdirSync(MEDIA_DIRECTORY).filter((slug) => existsSync(getIndexPath(slug)));
const targets = process.argv.slice(2);
for (const target of targets.length > 0 ? targets : allSlugs) await renderTarget(target);
