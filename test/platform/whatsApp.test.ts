import { Linking, Share } from 'react-native';

import { openWhatsAppDraft } from '../../src/platform/whatsApp';

const DRAFT = { phone: '+905321234567', text: 'Ayşe & Ali #1042' };

test('a draft opens to the digits of the number, with its text encoded', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await openWhatsAppDraft(DRAFT);

  expect(openUrl).toHaveBeenCalledWith(
    'whatsapp://send?phone=905321234567&text=Ay%C5%9Fe%20%26%20Ali%20%231042',
  );
});

test('the share sheet opens when WhatsApp is missing', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found to handle the intent'));
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await openWhatsAppDraft(DRAFT);

  expect(share).toHaveBeenCalledWith({ message: 'Ayşe & Ali #1042' });
});
