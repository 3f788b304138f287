/** Whether a title has a word that half of a small phone's row would split at a large font scale. */
export function needsFullRow(title: string): boolean {
  return /\S{10}/.test(title);
}
