import { parseLabelReference } from './labels';

/** The fields of a browser's KeyboardEvent: `key` follows the keyboard layout, and `code` does not. */
export interface Keystroke {
  key: string;
  code: string;
  shiftKey: boolean;
}

/** The punctuation of a tracking link on the US layout, without and with Shift. */
const US_CHARACTERS_BY_CODE: Record<string, string> = {
  Minus: '-_',
  Period: '.>',
  Semicolon: ';:',
  Slash: '/?',
  Digit3: '3#',
};

function getUsCharacter({ code, shiftKey }: Keystroke): string {
  const characters = US_CHARACTERS_BY_CODE[code];
  if (characters) return characters.charAt(Number(shiftKey));
  const [, character = ''] = /^(?:Key|Digit)(.)$/.exec(code) ?? [];
  return shiftKey ? character : character.toLowerCase();
}

/**
 * Returns the label's link or code that `keystrokes` spell, or null. Most scanners send US key codes,
 * which a Turkish Q or F layout turns into other characters, so a link is first read from the codes.
 */
export function readLabelKeystrokes(keystrokes: readonly Keystroke[]): string | null {
  const usText = keystrokes.map(getUsCharacter).join('');
  if (parseLabelReference(usText)?.kind === 'trackingLink') return usText;
  const typedText = keystrokes.map(({ key }) => (key.length === 1 ? key : '')).join('');
  return parseLabelReference(typedText) ? typedText : null;
}
