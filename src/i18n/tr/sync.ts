import type * as english from '../en/sync';
import type { Translation } from '../translation';

export const sync: Translation<typeof english.sync> = {
  needsConnection: 'İnternet gerekir',
  connectionNotice: 'Bu işlem için internet gerekir. Bağlantı gelince tekrar deneyin.',
};
