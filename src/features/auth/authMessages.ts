import { t } from '../../i18n';
import type { AuthFailure } from '../../services/interfaces';
import { MIN_PASSWORD_LENGTH } from './passwordSchemas';

export function describeAuthFailure(failure: AuthFailure): string {
  if (failure === 'unreachable') return t('shell:networkFailure');
  if (failure === 'weakPassword') {
    return t('auth:failure.weakPassword', { minimum: MIN_PASSWORD_LENGTH });
  }
  return t(`auth:failure.${failure}`);
}
