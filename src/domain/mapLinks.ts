import type { AddressLocation, Coordinates } from './geography';

export type MapLinkError = 'shortLink' | 'noCoordinates' | 'invalidCoordinates';

export type MapLinkResult =
  { location: AddressLocation; error?: never } | { location?: never; error: MapLinkError };

interface LinkFormat {
  /** Captures two numbers. */
  pattern: RegExp;
  isLongitudeFirst?: boolean;
  /** The link holds only the centre of the map view, which need not be the address. */
  isApproximate?: boolean;
}

const MAX_LINK_LENGTH = 4000;
const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;
const PAIR = String.raw`${DECIMAL},[\s+]*${DECIMAL}`;
const SHORT_LINK_PATTERN = /goo\.gl\/|g\.co\/|share\.google\/|maps\.apple\/p\/|yandex\.[a-z.]+\/\w+\/-\//i;

// The first format that matches wins, so a pin comes before the centre of the view.
const YANDEX_FORMATS: LinkFormat[] = [
  {
    pattern: new RegExp(String.raw`[?&](?:whatshere\[point\]|poi\[point\]|pt)=${PAIR}`),
    isLongitudeFirst: true,
  },
  { pattern: new RegExp(String.raw`[?&]rtext=[^&]*~${PAIR}(?:&|$)`) },
  { pattern: new RegExp(`[?&]lat_to=${DECIMAL}&lon_to=${DECIMAL}`) },
  { pattern: new RegExp(`[?&]ll=${PAIR}`), isLongitudeFirst: true, isApproximate: true },
];

const OTHER_FORMATS: LinkFormat[] = [
  // A Google link also lists the places viewed earlier; the selected one is the last.
  { pattern: new RegExp(`!3d${DECIMAL}!4d${DECIMAL}(?!.*!3d)`) },
  { pattern: new RegExp(`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${PAIR}`) },
  { pattern: new RegExp(`(?:[?&]ll=|geo:|/maps/(?:place|search)/)${PAIR}`) },
  { pattern: new RegExp(`[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`) },
  { pattern: new RegExp(`/@${PAIR}`), isApproximate: true },
];

// Turkish devices write a decimal comma, and K, G, D and B for north, south, east and west.
const TYPED_DECIMAL = String.raw`(-?\d{1,3}[.,]\d+)\s*°?`;
const TYPED_FORMATS: LinkFormat[] = [
  { pattern: new RegExp(String.raw`^\(?${TYPED_DECIMAL}\s*[NK]?[,;\s]+${TYPED_DECIMAL}\s*[ED]?\)?$`, 'i') },
  { pattern: /^(0),\s*(0)$/ },
];
const SEXAGESIMAL = String.raw`(\d{1,3})°\s*([0-5]?\d)['′’]\s*([0-5]?\d(?:[.,]\d+)?)["″”]\s*`;
const SEXAGESIMAL_PAIR_PATTERN = new RegExp(String.raw`${SEXAGESIMAL}([NKSG])[,\s+]*${SEXAGESIMAL}([EDWB])`);

function parseDecimal(text = ''): number {
  return Number(text.replace(',', '.'));
}

function decodeLink(text: string): string {
  // Only these escapes matter, and decodeURIComponent throws on a link that was cut mid-escape.
  return text.replace(/%(?:20|2B|2C|3A|5B|5D|7E)/gi, decodeURIComponent);
}

function matchFormats(text: string, formats: LinkFormat[]): AddressLocation | null {
  for (const { pattern, isLongitudeFirst = false, isApproximate = false } of formats) {
    const match = pattern.exec(text);
    if (match) {
      const [first, second] = [parseDecimal(match[1]), parseDecimal(match[2])];
      return {
        lat: isLongitudeFirst ? second : first,
        lng: isLongitudeFirst ? first : second,
        isApproximate,
      };
    }
  }
  return null;
}

function convertSexagesimal([degrees, minutes, seconds, hemisphere = '']: string[]): number {
  const value = parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  return Number(value.toFixed(6)) * ('SGWB'.includes(hemisphere) ? -1 : 1);
}

function matchSexagesimal(text: string): AddressLocation | null {
  const match = SEXAGESIMAL_PAIR_PATTERN.exec(text);
  if (!match) return null;
  return {
    lat: convertSexagesimal(match.slice(1, 5)),
    lng: convertSexagesimal(match.slice(5)),
    isApproximate: false,
  };
}

/** (0, 0) is what a device without a fix reports. */
function areCoordinatesValid({ lat, lng }: Coordinates): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
}

/** Reads typed coordinates, or a Google, Apple, Yandex, Waze, OpenStreetMap or `geo:` link anywhere in `text`. */
export function parseMapLink(text: string): MapLinkResult {
  const decodedText = decodeLink(text.trim().slice(0, MAX_LINK_LENGTH));
  const location =
    matchFormats(decodedText, /yandex/i.test(decodedText) ? YANDEX_FORMATS : OTHER_FORMATS) ??
    matchFormats(decodedText, TYPED_FORMATS) ??
    matchSexagesimal(decodedText);
  if (!location) return { error: SHORT_LINK_PATTERN.test(decodedText) ? 'shortLink' : 'noCoordinates' };
  return areCoordinatesValid(location) ? { location } : { error: 'invalidCoordinates' };
}
