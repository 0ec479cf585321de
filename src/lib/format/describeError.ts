import { t } from '../i18n/i18n';
import { LicenceError, SwitchError } from '../model/switchError';

export interface ErrorDescription {
  title: string;
  detail: string;
}

/** Returns user-facing text. `error.message` is omitted, because it is written for developers. */
export function describeError(error: unknown): ErrorDescription {
  const kind = error instanceof SwitchError ? error.kind : 'unknown';
  const switchMessage = error instanceof SwitchError ? error.switchMessage?.trim() : null;
  const detail = error instanceof LicenceError ? t('errors.licenceRequired') : t(`errors.${kind}.detail`);
  return {
    title: t(`errors.${kind}.title`),
    detail: switchMessage ? t('errors.withSwitchMessage', { detail, switchMessage }) : detail,
  };
}
