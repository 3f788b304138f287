/** A phone has no arrow or Escape keys. */
export function subscribeToKeyPresses(_onKeyPress: (key: string) => void): () => void {
  return () => undefined;
}
