interface WhatsAppDraft {
  /** E.164. With an empty string, WhatsApp asks for the recipient. */
  phone: string;
  text?: string;
}

/** Opens a draft that the user sends. On a phone without WhatsApp, opens the share sheet. */
export type OpenWhatsAppDraft = (draft: WhatsAppDraft) => Promise<void>;

/** WhatsApp accepts digits only, without the leading plus sign. */
export function getWhatsAppNumber(phone: string): string {
  return phone.replace(/\D/g, '');
}
