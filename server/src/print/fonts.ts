import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create as parseFont, type Font } from 'fontkit';

const WEIGHT_NAMES = { regular: '400Regular', bold: '700Bold' };
export type FontWeight = keyof typeof WEIGHT_NAMES;

/** Each family's package, in fallback order. */
const PACKAGE_BY_FAMILY = {
  Figtree: '@expo-google-fonts/figtree',
  /** The rest of Latin, and Greek, Cyrillic and Devanagari. */
  NotoSans: '@expo-google-fonts/noto-sans',
  NotoSansArabic: '@expo-google-fonts/noto-sans-arabic',
  NotoSansHebrew: '@expo-google-fonts/noto-sans-hebrew',
  NotoSansThai: '@expo-google-fonts/noto-sans-thai',
  NotoEmoji: '@expo-google-fonts/noto-emoji',
  BIZUDPGothic: '@expo-google-fonts/biz-udpgothic',
  NotoSansSC: '@expo-google-fonts/noto-sans-sc',
  NanumGothic: '@expo-google-fonts/nanum-gothic',
};
export type FontFamily = keyof typeof PACKAGE_BY_FAMILY;

export const BRAND_FAMILY: FontFamily = 'Figtree';
const FAMILIES = Object.keys(PACKAGE_BY_FAMILY) as FontFamily[];

/** Chinese and Japanese draw shared characters differently, and Figtree has half of Vietnamese. */
const PREFERRED_FAMILIES: Partial<Record<string, FontFamily[]>> = {
  ja: ['BIZUDPGothic'],
  zh: ['NotoSansSC'],
  vi: ['NotoSans'],
};

/** These affect shaping and have no glyph of their own. */
const JOINERS = ['\u200C', '\u200D'];

const { resolve } = createRequire(import.meta.url);
const charactersByFamily = new Map<FontFamily, Set<string>>();

export function resolveFontPath(family: FontFamily, weight: FontWeight): string {
  const weightName = WEIGHT_NAMES[weight];
  return resolve(`${PACKAGE_BY_FAMILY[family]}/${weightName}/${family}_${weightName}.ttf`);
}

function readCharacters(family: FontFamily): Set<string> {
  const font = parseFont(readFileSync(resolveFontPath(family, 'regular'))) as Font;
  const codePoints = font.characterSet.filter((codePoint) => font.hasGlyphForCodePoint(codePoint));
  return new Set([...codePoints.map((codePoint) => String.fromCodePoint(codePoint)), ...JOINERS]);
}

export function hasGlyphs(family: FontFamily, text: string): boolean {
  const characters = charactersByFamily.get(family) ?? readCharacters(family);
  charactersByFamily.set(family, characters);
  return Array.from(text).every((character) => characters.has(character));
}

/** The first family that can print `grapheme` within text in `language`. */
export function findFamily(grapheme: string, language = ''): FontFamily | undefined {
  return [...(PREFERRED_FAMILIES[language] ?? []), ...FAMILIES].find((family) =>
    hasGlyphs(family, grapheme),
  );
}
