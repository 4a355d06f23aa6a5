import { useTranslation } from 'react-i18next';
import type { StateDescription } from '../ui/StateMessage';

export interface ErrorDescription extends StateDescription {
  /** Present when the service refused the request. */
  codeLabel?: string;
}

/** Returns the one function that maps error codes to user text. */
export function useDescribeError(): (errorCode: string) => ErrorDescription {
  const { t } = useTranslation(['errors', 'common']);

  return (errorCode) => {
    switch (errorCode) {
      case 'timeout':
        return { icon: 'timer-sand', title: t('timeout.title'), hint: t('timeout.hint') };
      case 'unavailable':
        return {
          icon: 'cloud-alert-outline',
          title: t('unavailable.title'),
          hint: t('unavailable.hint'),
        };
      case 'no_latin_glyphs':
        return {
          icon: 'alphabet-latin',
          title: t('common:latinOnly'),
          hint: t('noLatinGlyphs.hint'),
        };
      case 'storage_failed':
        return {
          icon: 'file-alert-outline',
          title: t('storageFailed.title'),
          hint: t('storageFailed.hint'),
        };
      default:
        return {
          icon: 'alert-circle-outline',
          title: t('refused.title'),
          hint: t('refused.hint'),
          codeLabel: t('code', { code: errorCode }),
        };
    }
  };
}
