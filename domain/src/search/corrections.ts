/** Nearly all shorter words are one edit apart, and a different number is not a typo. */
const CORRECTABLE_WORD = /^\D{3,}$/u;

/** English, Spanish and French singular and plural endings that are more than one edit apart. */
const INFLECTION_RULES: [ending: RegExp, replacement: string][] = [
  [/ys?$/, 'ies'],
  [/ies$/, 'y'],
  [/[^aeiuy]$/, '$&es'],
  [/(...)es$/, '$1'],
  [/z$/, 'ces'],
  [/ces$/, 'z'],
  [/als?$/, 'aux'],
  [/aux$/, 'al'],
];

export function isCorrectable(word: string): boolean {
  return CORRECTABLE_WORD.test(word);
}

/** The possible plurals and singulars of a folded `word`, apart from a plain `s`. */
export function listInflections(word: string): string[] {
  return INFLECTION_RULES.filter(([ending]) => ending.test(word)).map(([ending, replacement]) =>
    word.replace(ending, replacement),
  );
}

/** True for equal words, and across one insertion, deletion, substitution or transposition. */
export function isWithinOneEdit(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) index++;
  const firstRest = first.slice(index);
  const secondRest = second.slice(index);
  const isTransposed = firstRest[0] === secondRest[1] && firstRest[1] === secondRest[0];
  return (
    firstRest.slice(1) === secondRest.slice(1) ||
    firstRest.slice(1) === secondRest ||
    firstRest === secondRest.slice(1) ||
    (isTransposed && firstRest.slice(2) === secondRest.slice(2))
  );
}

/** True when `typedWord` may be a typo, the singular or the plural of `knownWord`. */
export function isCorrection(typedWord: string, knownWord: string): boolean {
  return (
    isCorrectable(typedWord) &&
    (isWithinOneEdit(typedWord, knownWord) || listInflections(typedWord).includes(knownWord))
  );
}
