/** Every stored photo `NAME.webp` has a list-sized copy at `NAME-small.webp`. */
export function getThumbnailUrl(photoUrl: string): string {
  return photoUrl.replace(/\.webp$/, '-small.webp');
}
