import { useTranslation } from 'react-i18next';
import { useIsConnected } from '../../services/connectivity';
import type { Identification } from '../../services/identifications/identification';
import { useDescribeError } from './useDescribeError';

/** Returns the name of the chosen font or the top match, or else the status in a few words. */
export function useIdentificationTitle({ chosenFont, match, progress }: Identification): string {
  const { t } = useTranslation('history');
  const describeError = useDescribeError();
  const isConnected = useIsConnected();

  const font = chosenFont ?? match?.topMatch;
  if (font) return font.name;
  if (progress.status === 'done') return t('noMatch');
  if (progress.status !== 'failed') return isConnected ? t('identifying') : t('waiting');
  // The full Latin-only message does not fit a row.
  if (progress.errorCode === 'no_latin_glyphs') return t('noLatinGlyphs');
  return describeError(progress.errorCode).title;
}
