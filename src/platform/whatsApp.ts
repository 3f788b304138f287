import { Linking, Share } from 'react-native';

import { getWhatsAppNumber, type OpenWhatsAppDraft } from './whatsAppDraft';

export const openWhatsAppDraft: OpenWhatsAppDraft = async ({ phone, text = '' }) => {
  const phoneParameter = phone ? `phone=${getWhatsAppNumber(phone)}&` : '';
  try {
    // The scheme rejects when WhatsApp is missing; an https link would open a browser instead.
    await Linking.openURL(`whatsapp://send?${phoneParameter}text=${encodeURIComponent(text)}`);
  } catch {
    await Share.share({ message: text || phone });
  }
};
