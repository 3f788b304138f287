const SHORT_CODE_LENGTH = 6;

const TRACKING_LINK_PATTERN = /\/public\/track\/([\w-]{22})\/?(?:\?[^#]*)?(?:#([0-9a-f]{6}))?$/i;
const LABEL_CODE_PATTERN = /^#?\s*(\d{1,9})\s*[-\u2010-\u2015\s.,/*]\s*(\d{1,4})$/;
const SHORT_CODE_PATTERN = /^#?([0-9a-f]{6})$/i;

/** What a scanner that sends US key codes types under the Turkish Q layout, and what it meant. */
const US_KEYS_BY_TURKISH_Q_CHARACTER: Record<string, string> = {
  Ş: ':',
  '.': '/',
  ç: '.',
  ı: 'i',
  '*': '-',
  '?': '_',
  '^': '#',
  â: '#a',
  ê: '#e',
};

export type LabelReference =
  /** A QR code. `shortCode` is null on a receipt, which names the order only. */
  | { kind: 'trackingLink'; trackingToken: string; shortCode: string | null }
  /** A typed label code, such as `1042-2`. */
  | { kind: 'labelCode'; orderNumber: number; itemIndex: number }
  /** The code of a label that was printed before the server numbered the item. */
  | { kind: 'shortCode'; shortCode: string };

/** Returns the first six characters of `itemId`, in lower case. */
export function getShortCode(itemId: string): string {
  return itemId.slice(0, SHORT_CODE_LENGTH).toLowerCase();
}

/** Returns the code to print and show: the label code, or the short code until that is known. */
export function getDisplayCode(item: { id: string; labelCode: string | null }): string {
  return item.labelCode || getShortCode(item.id).toUpperCase();
}

/** "1042-2 · Wool". */
export function getItemTitle(item: { id: string; labelCode: string | null; kind: string }): string {
  return `${getDisplayCode(item)} · ${item.kind}`;
}

export function buildTrackingUrl(trackingUrlPrefix: string, trackingToken: string): string {
  return `${trackingUrlPrefix}${trackingToken}`;
}

/** A browser does not send the fragment, so only the staff scanner learns the item. */
export function buildLabelUrl(trackingUrl: string, itemId: string): string {
  return `${trackingUrl}#${getShortCode(itemId)}`;
}

/** Parses scanned or typed `text`. Returns null when it is not a label's link or code. */
export function parseLabelReference(text: string): LabelReference | null {
  const trimmedText = restoreUsKeys(text.trim());

  const [, trackingToken, fragment] = TRACKING_LINK_PATTERN.exec(trimmedText) ?? [];
  if (trackingToken) {
    return { kind: 'trackingLink', trackingToken, shortCode: fragment?.toLowerCase() ?? null };
  }

  const labelCodeMatch = LABEL_CODE_PATTERN.exec(trimmedText);
  if (labelCodeMatch) {
    const orderNumber = Number(labelCodeMatch[1]);
    const itemIndex = Number(labelCodeMatch[2]);
    return { kind: 'labelCode', orderNumber, itemIndex };
  }

  const [, shortCode] = SHORT_CODE_PATTERN.exec(trimmedText) ?? [];
  return shortCode ? { kind: 'shortCode', shortCode: shortCode.toLowerCase() } : null;
}

function restoreUsKeys(text: string): string {
  if (!/^https?Ş\.\./.test(text)) return text;
  return [...text].map((key) => US_KEYS_BY_TURKISH_Q_CHARACTER[key] ?? key).join('');
}
