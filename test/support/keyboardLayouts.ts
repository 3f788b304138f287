const US_PUNCTUATION_KEYS = {
  ':': { code: 'Semicolon', shiftKey: true },
  '/': { code: 'Slash', shiftKey: false },
  '.': { code: 'Period', shiftKey: false },
  '-': { code: 'Minus', shiftKey: false },
  _: { code: 'Minus', shiftKey: true },
  '#': { code: 'Digit3', shiftKey: true },
};

/** The `key` that the Turkish Q layout gives to the US key of each character. */
export const TURKISH_Q_KEYS = { ':': 'Ş', '/': '.', '.': 'ç', '-': '*', _: '?', '#': 'Dead', i: 'ı' };

/** The key events of a scanner that sends `text` as US key codes to a computer with `layoutKeys`. */
export function buildUsKeystrokes(text: string, layoutKeys = {}) {
  return [...text].map((character) => ({
    key: layoutKeys[character] ?? character,
    ...(US_PUNCTUATION_KEYS[character] ?? {
      code: /\d/.test(character) ? `Digit${character}` : `Key${character.toUpperCase()}`,
      shiftKey: /[A-Z]/.test(character),
    }),
  }));
}
