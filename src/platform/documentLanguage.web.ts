/** Tells screen readers, spell checking and the browser's translation offer which language the page is in. */
export function setDocumentLanguage(language: string): void {
  document.documentElement.lang = language;
}
