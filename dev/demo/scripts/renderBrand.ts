import { execFileSync } from 'node:child_process';
import path from 'node:path';

import sharp from 'sharp';

import { type BrandIcon, brandIcons, createIconDocument } from '../art/brand/mark';
import { onboardingPictures } from '../art/brand/onboarding';
import { renderPicture } from '../art/kit/render';

const ASSETS_DIRECTORY = path.resolve(import.meta.dirname, '../../../assets');
const G5_HZ = 783.99;
const C6_HZ = 1046.5;

async function renderIcon(icon: BrandIcon): Promise<void> {
  const image = sharp(Buffer.from(createIconDocument(icon)));
  if (icon.isOpaque) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join(ASSETS_DIRECTORY, icon.file));
}

/** An ffmpeg expression for a struck note: a fast attack, a decay and a quiet octave. */
function createNoteExpression(frequencyHz: number, startSec: number): string {
  const elapsed = `max(0,t-${startSec})`;
  const phase = `2*PI*${frequencyHz}*${elapsed}`;
  return `0.4*(1-exp(-180*${elapsed}))*exp(-6*${elapsed})*(sin(${phase})+0.15*sin(2*${phase}))`;
}

function renderChime(): void {
  const notes = `${createNoteExpression(G5_HZ, 0)}+${createNoteExpression(C6_HZ, 0.18)}`;
  const source = `aevalsrc='${notes}':duration=0.8,afade=type=out:start_time=0.6:duration=0.2`;
  const outputArguments = ['-b:a', '64k', '-bitexact', path.join(ASSETS_DIRECTORY, 'chime.mp3')];
  execFileSync('ffmpeg', ['-y', '-v', 'error', '-f', 'lavfi', '-i', source, ...outputArguments]);
}

for (const icon of brandIcons) await renderIcon(icon);
for (const picture of onboardingPictures) {
  await renderPicture(picture, path.join(ASSETS_DIRECTORY, 'onboarding', `${picture.name}.webp`));
}
renderChime();
