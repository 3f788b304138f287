import { readLabelKeystrokes, type Keystroke } from '../../domain/keystrokes';
import { parseLabelReference } from '../../domain/labels';

const MAX_KEY_INTERVAL_MS = 500;

function restoreField(field: HTMLInputElement, value: string): void {
  // React ignores an input event after an assignment to `field.value`, whose setter it wraps.
  Reflect.set(HTMLInputElement.prototype, 'value', value, field);
  field.dispatchEvent(new Event('input', { bubbles: true }));
  // Otherwise the next link is in the field while this scan is being saved with the field's value.
  field.blur();
}

/** Reports a label that arrives as keystrokes ending in Enter, and takes a link back out of a focused field. */
export function subscribeToKeyboardScanner(onRead: (text: string) => void): () => void {
  let keystrokes: Keystroke[] = [];
  let previousKeyTimeMs = 0;
  let initialFieldValue = '';

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.target instanceof HTMLTextAreaElement) return;
    const field = event.target instanceof HTMLInputElement ? event.target : null;
    if (event.timeStamp - previousKeyTimeMs > MAX_KEY_INTERVAL_MS) keystrokes = [];
    previousKeyTimeMs = event.timeStamp;

    if (event.key !== 'Enter') {
      if (keystrokes.length === 0) initialFieldValue = field?.value ?? '';
      keystrokes.push(event);
      // Firefox opens its search bar on a slash.
      if (!field && event.key === '/') event.preventDefault();
      return;
    }

    const text = readLabelKeystrokes(keystrokes);
    keystrokes = [];
    // In a field, a size such as "2.50" also reads as a label code.
    if (text === null || (field && parseLabelReference(text)?.kind !== 'trackingLink')) return;
    event.preventDefault();
    event.stopPropagation();
    if (field) restoreField(field, initialFieldValue);
    onRead(text);
  }

  window.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
}
