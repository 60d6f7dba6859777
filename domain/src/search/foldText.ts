/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel marks, and emoji variation selectors. */
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|[\ufe00-\ufe0f]/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\ufeff]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

/** Characters that Unicode does not decompose, with what a plain keyboard types for them. */
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʻ: "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
};
const RESPELLED_CHARACTERS = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g');

function toHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET);
}

/** Removes differences of case, accent, width, kana and spacing. It does not depend on a locale. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .replace(RESPELLED_CHARACTERS, (character) => PLAIN_SPELLINGS[character] ?? character)
    .replace(KATAKANA, toHiragana)
    .replace(/\s+/g, ' ')
    .trim();
}
