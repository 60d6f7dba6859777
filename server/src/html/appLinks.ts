/** The URL that opens the app at `path`. An `https` link within its own site stays in the browser. */
export function getAppLink(path: string): string {
  return `cobbletale:/${path}`;
}
