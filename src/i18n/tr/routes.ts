import type * as english from '../en/routes';
import type { Translation } from '../translation';

export const routes: Translation<typeof english.routes> = {
  title: 'Rotalar',
};
