/** Reports the `key` of each key press, except those that belong to a dialog or to a video's controls. */
export function subscribeToKeyPresses(onKeyPress: (key: string) => void): () => void {
  function handleKeyDown({ key, target }: KeyboardEvent): void {
    const isDialogOpen = document.querySelector('[aria-modal="true"]') !== null;
    if (!isDialogOpen && !(target instanceof HTMLVideoElement)) onKeyPress(key);
  }

  window.addEventListener('keydown', handleKeyDown);
  return () => window.removeEventListener('keydown', handleKeyDown);
}
