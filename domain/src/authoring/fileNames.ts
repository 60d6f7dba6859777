export type ParsedFileName = { number: number | null; title: string };

const PHOTO_EXTENSION = /\.(jpe?g|jfif|png|webp|hei[cf]|avif|gif|tiff?|bmp)$/i;
/** Also matches the doubled extension that Windows leaves when it hides extensions. */
const EXTENSIONS = /(\.(mp3|m4a|aac|wav|jpe?g|png))?\.[a-z][a-z\d]{1,3}$/i;
const NUMBER_LABEL =
  /^(?:(?:stop|track|parada|pista|[ée]tape|piste|n[or°º]?)[\s._-]*|[#([])(?=\d)/i;
const LEADING_DATE = /^\d{1,2}[-._]\d{1,2}[-._]\d{2,4}(?!\d)/;
/** Accepts `12`, `012`, `12b` and `12Astrolabe`, but not `1906`, `18th` or `3D`. */
const LEADING_NUMBER = /^0*(\d{1,3})(?:[a-d]?(?![\p{L}\d])|(?=\p{Lu}\p{Ll}|\p{Lo}))/u;
const LEADING_SEPARATORS = /^[\s._:,)\]–—-]+/;

export function hasPhotoExtension(fileName: string): boolean {
  return PHOTO_EXTENSION.test(fileName.trim());
}

function toTitle(text: string): string {
  const isSlug = !/[\s_]/.test(text) && text === text.toLowerCase();
  const title = text.replace(isSlug ? /-+/g : /[\s_]+/g, ' ').trim();
  return title === title.toLowerCase() ? title.charAt(0).toUpperCase() + title.slice(1) : title;
}

/** Reads a stop's number and title from a name such as `12 - Astrolabe.mp3`. */
export function parseFileName(fileName: string): ParsedFileName {
  const stem = fileName
    .normalize('NFC')
    .replace(/[０-９]/g, (digit) => digit.normalize('NFKC'))
    .replace(/%20/g, ' ')
    .trim()
    .replace(EXTENSIONS, '');
  const unlabelledStem = stem.replace(NUMBER_LABEL, '');
  const match = LEADING_DATE.test(unlabelledStem) ? null : LEADING_NUMBER.exec(unlabelledStem);
  if (!match) return { number: null, title: toTitle(stem) };
  const remainder = unlabelledStem.slice(match[0].length).replace(LEADING_SEPARATORS, '');
  return { number: Number(match[1]), title: toTitle(remainder) };
}
