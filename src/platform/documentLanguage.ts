/** A native app has no document; its screen reader follows the system's language. */
export const setDocumentLanguage: (language: string) => void = () => undefined;
