import type { ReactNode } from 'react';

import { getErrorMessage } from '../i18n/errors';
import { Notice } from './Notice';

/** The cause of a failed save, beside its form. Renders nothing without an `error`. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  return error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null;
}
