import { describeError, type ErrorDescription } from '../format/describeError';
import { t } from '../i18n/i18n';

type RefusalReason =
  'notAllowed' | 'nothingToChange' | 'checkpointTableFull' | 'busy' | 'expired' | 'storageFailed';

/** The app declined a change and sent no write. Unlike that of other errors, `message` is written for users. */
export class ChangeRefusedError extends Error {
  readonly reason: RefusalReason;

  constructor(message: string, reason: RefusalReason = 'notAllowed') {
    super(message);
    this.name = 'ChangeRefusedError';
    this.reason = reason;
  }
}

export function describeChangeError(error: unknown): ErrorDescription {
  if (!(error instanceof ChangeRefusedError)) return describeError(error);
  return { title: t(`changes.refusalTitle.${error.reason}`), detail: error.message };
}
