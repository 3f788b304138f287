import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { mixed, object } from 'yup';

import { useToast } from '../../components';
import type { Schemas } from '../../domain/records';
import { countCredits, type SmsTemplateType } from '../../domain/sms';
import { playHapticFeedback } from '../../platform/haptics';
import { createId } from '../../platform/random';
import { useBusiness } from '../../store/session/sessionHooks';
import { useSendSmsMutation } from '../../store/sms/smsEndpoints';
import { useSheetForm } from '../useSheetForm';
import { buildSmsBodyRule } from './smsText';

interface SmsValues {
  body: string;
  templateType: SmsTemplateType | null;
}

interface SmsFormOptions {
  isVisible: boolean;
  orderId: string;
  /** Replaces the text once it has loaded. */
  initialDraft: Schemas['SmsDraft'] | undefined;
  onClose: () => void;
}

type SmsForm = ReturnType<typeof useSheetForm<SmsValues>> & {
  selectDraft: (draft: Schemas['SmsDraft']) => void;
};

export function useSmsForm({ isVisible, orderId, initialDraft, onClose }: SmsFormOptions): SmsForm {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { smsCredits } = useBusiness();
  const [sendSms] = useSendSmsMutation();
  // Sending the same text again after a lost response reuses the ID, so the customer gets one message.
  const unconfirmedIds = useRef(new Map<string, string>());

  const sheetForm = useSheetForm<SmsValues>({
    isVisible,
    initialValues: { body: '', templateType: null },
    schema: object({
      templateType: mixed().nullable(),
      body: buildSmsBodyRule(t).test(
        'credits',
        t('sms.notEnoughCredits', { count: smsCredits }),
        (body) => countCredits(body) <= smsCredits,
      ),
    }),
    async onSubmit(values) {
      const key = orderId + values.body;
      const id = unconfirmedIds.current.get(key) ?? createId();
      unconfirmedIds.current.set(key, id);
      await sendSms({ id, orderId, ...values }).unwrap();
      unconfirmedIds.current.delete(key);
      playHapticFeedback('success');
      showSuccess(t('sms.queued'));
    },
    onClose,
  });

  function selectDraft({ type, body }: Schemas['SmsDraft']) {
    sheetForm.form.reset({ body, templateType: type });
  }

  const selectInitialDraft = useEffectEvent(() => initialDraft && selectDraft(initialDraft));
  useLayoutEffect(() => {
    if (isVisible) selectInitialDraft();
  }, [isVisible, initialDraft]);

  return { ...sheetForm, selectDraft };
}
