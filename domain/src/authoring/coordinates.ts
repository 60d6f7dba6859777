import type { LatLng } from '../geo';

export type CoordinatesFault =
  'unreadable' | 'out_of_range' | 'link_without_position' | 'ambiguous_hemisphere';
export type ParsedCoordinates = { position: LatLng } | { fault: CoordinatesFault };

type Axis = 'lat' | 'lng';
type Angle = { degrees: number; axis: Axis | null };

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;

/** A link's marked place comes before its viewport centre. */
const LINK_PATTERNS = [
  `!3d${DECIMAL}!4d${DECIMAL}(?!.*!3d)`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|query|ll|coordinate|destination)=${DECIMAL},[+ ]*${DECIMAL}`,
  `/(?:place|search)/${DECIMAL},[+ ]*${DECIMAL}`,
  `(?:@|geo:)${DECIMAL},${DECIMAL}`,
  `#map=[\\d.]+/${DECIMAL}/${DECIMAL}`,
].map((pattern) => new RegExp(pattern, 'i'));

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const ANGLE_PATTERN = new RegExp(
  `^(LAT|LNG)? ?([NSEW])? ?([+-])? ?${NUMBER}(?: ?°(?: ?${NUMBER}(?: ?'(?: ?${NUMBER} ?"?)?)?)?)? ?([NSEW])?$`,
);
const AXIS_BY_MARKER: Record<string, Axis> = {
  LAT: 'lat',
  N: 'lat',
  S: 'lat',
  LNG: 'lng',
  E: 'lng',
  W: 'lng',
};
const MAX_PAIR_LENGTH = 120;

/** `O` is west (oeste, ouest) in these languages, but east in German and Dutch. */
const LANGUAGES_WITH_O_FOR_WEST = ['es', 'fr'];
const HEMISPHERE_O = /(^|[^A-Z])O(?![A-Z])/;

function checkRange(lat: number, lng: number): ParsedCoordinates {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180
    ? { position: { lat, lng } }
    : { fault: 'out_of_range' };
}

function parseLink(link: string): ParsedCoordinates {
  const decodedLink = link.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(decodedLink)).find(Boolean);
  return match
    ? checkRange(Number(match[1]), Number(match[2]))
    : { fault: 'link_without_position' };
}

function normaliseNotation(text: string): string {
  const notation = text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–—]/g, '-')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/"?\bLAT(?:ITUDE?)?\b[".]?\s*[:=]?/g, 'LAT ')
    .replace(/"?\b(?:LNG|LON(?:G(?:ITUDE?)?)?)\b[".]?\s*[:=]?/g, 'LNG ')
    .replace(/[\s()[\]{}\u200B-\u200F\u202A-\u202E]+/g, ' ')
    .trim();
  const hasDecimalCommas = !notation.includes('.') && !/^-?\d+,\d+$/.test(notation);
  return hasDecimalCommas ? notation.replace(/(\d+),(\d+)/g, '$1.$2') : notation;
}

function parseAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, label, prefix, sign, degrees = '', minutes = '0', seconds = '0', suffix] = match;
  const hemisphere = prefix ?? suffix;
  const isContradictory =
    Boolean(prefix && suffix) || (sign === '-' && (hemisphere === 'N' || hemisphere === 'E'));
  // A bare whole number is more likely half of a decimal-comma number than a stop's position.
  const isBareInteger = /^[+-]?\d+$/.test(text.trim());
  if (isContradictory || isBareInteger || Number(minutes) >= 60 || Number(seconds) > 60)
    return null;

  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return {
    degrees: isNegative ? -magnitude : magnitude,
    axis: AXIS_BY_MARKER[hemisphere ?? label ?? ''] ?? null,
  };
}

/** Tries each separator and each hemisphere letter as the boundary between the two angles. */
function parsePair(notation: string): ParsedCoordinates {
  for (const { 0: boundary, index } of notation.matchAll(/[,;/ NSEW]/g)) {
    const first = parseAngle(notation.slice(0, /[NSEW]/.test(boundary) ? index + 1 : index));
    const second = parseAngle(notation.slice(index + 1));
    if (!first || !second || (first.axis !== null && first.axis === second.axis)) continue;
    const isLongitudeFirst = first.axis === 'lng' || second.axis === 'lat';
    return isLongitudeFirst
      ? checkRange(second.degrees, first.degrees)
      : checkRange(first.degrees, second.degrees);
  }
  return { fault: 'unreadable' };
}

/** Reads decimal degrees, degrees with minutes and seconds, or a map link. `language` is the app's. */
export function parseCoordinates(text: string, language: string): ParsedCoordinates {
  if (/https?:\/\/|geo:/i.test(text)) return parseLink(text);
  if (text.trim().length > MAX_PAIR_LENGTH) return { fault: 'unreadable' };
  const notation = normaliseNotation(text);
  const parsed = parsePair(notation.replace(HEMISPHERE_O, '$1W'));
  const isAmbiguous = HEMISPHERE_O.test(notation) && !LANGUAGES_WITH_O_FOR_WEST.includes(language);
  return 'position' in parsed && isAmbiguous ? { fault: 'ambiguous_hemisphere' } : parsed;
}

export function formatCoordinates({ lat, lng }: LatLng): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
