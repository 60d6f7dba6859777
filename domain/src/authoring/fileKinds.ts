/** `system` files are the operating system's own; `document` files hold text that cannot be read. */
export type FileKind = 'audio' | 'photo' | 'script' | 'document' | 'system';

const NAME_PATTERNS: [FileKind, RegExp][] = [
  ['system', /^(\._.*|\.ds_store|\.nomedia|thumbs\.db|desktop\.ini)$/i],
  ['photo', /\.(jpe?g|jfif|png|webp|hei[cf]|avif|gif|tiff?|bmp)$/i],
  ['script', /\.txt$/i],
  ['document', /\.(docx?|odt|rtf|pages|pdf|xlsx?|csv)$/i],
];
const MASTER_EXTENSION = /\.(wav|flac|aiff?|aup3?)$/i;

/** Only decides where a file goes in a bulk import. The server judges media by its content. */
export function inferFileKind(fileName: string, mimeType?: string): FileKind {
  const match = NAME_PATTERNS.find(([, pattern]) => pattern.test(fileName.trim()));
  if (match) return match[0];
  return mimeType?.startsWith('image/') ? 'photo' : 'audio';
}

/** True for the formats that audio is edited in, before it is exported as MP3 or AAC. */
export function hasMasterExtension(fileName: string): boolean {
  return MASTER_EXTENSION.test(fileName.trim());
}
