import { getWhatsAppNumber, type OpenWhatsAppDraft } from './whatsAppDraft';

export const openWhatsAppDraft: OpenWhatsAppDraft = async ({ phone, text = '' }) => {
  const url = `https://wa.me/${getWhatsAppNumber(phone)}?text=${encodeURIComponent(text)}`;
  window.open(url, '_blank', 'noopener');
};
