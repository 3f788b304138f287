/** A phone delivers a keyboard-style scanner's keys to the focused field only, so there is nothing to listen to. */
export function subscribeToKeyboardScanner(_onRead: (text: string) => void): () => void {
  return () => undefined;
}
