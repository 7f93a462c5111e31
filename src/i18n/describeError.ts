import { type ErrorKey, type ErrorParams, UserError } from '../domain/errors';
import { i18n } from './i18n';

const STORAGE_FULL_MESSAGE = /disk is full|ENOSPC|no space left/i;

export function translateErrorKey(key: ErrorKey, params?: ErrorParams): string {
  const defaultValue = i18n.t('common.errors.unexpected');
  return i18n.t(key, { ...params, defaultValue });
}

/** The message to show the owner for any thrown value. */
export function describeError(error: unknown): string {
  if (error instanceof UserError) {
    return translateErrorKey(error.key, error.params);
  }
  return STORAGE_FULL_MESSAGE.test(String(error))
    ? i18n.t('common.errors.storageFull')
    : i18n.t('common.errors.unexpected');
}
