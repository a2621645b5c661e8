import { t } from '../../i18n';

export function getEmailFieldProps() {
  return {
    label: t('auth:email'),
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  } as const;
}
