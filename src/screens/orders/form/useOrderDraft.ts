import { useEffect, useState } from 'react';

import { type Draft, type DraftStorage, useDraftStorage } from '../../../containers/useDraftStorage';
import type { OrderFormValues } from './orderForm';

export type OrderDraft = Draft<OrderFormValues>;

export interface OrderDraftStorage extends Omit<DraftStorage<OrderFormValues>, 'readDraft'> {
  /** The draft from before this screen opened: undefined while it is being read, null without one. */
  restoredDraft: OrderDraft | null | undefined;
}

export function useOrderDraft(subject: string): OrderDraftStorage {
  const { readDraft, ...draftStorage } = useDraftStorage<OrderFormValues>('order', subject);
  const [restoredDraft, setRestoredDraft] = useState<OrderDraft | null>();

  useEffect(() => {
    void readDraft().then(setRestoredDraft);
  }, [readDraft]);

  return { restoredDraft, ...draftStorage };
}
