import { useTranslation } from 'react-i18next';
import { useIsConnected } from '../../services/connectivity';
import type { Identification } from '../../services/identifications/identification';
import { FailedState } from './FailedState';
import { NoMatchState } from './NoMatchState';
import { OfflineState } from './OfflineState';
import { ResultsSkeleton } from './ResultsSkeleton';

/** What Results shows for an identification that has no fonts to list. */
export function ProgressState({ identification }: { identification: Identification }) {
  const { progress } = identification;
  const { t } = useTranslation('results');
  const isConnected = useIsConnected();

  if (progress.status === 'done') return <NoMatchState identification={identification} />;
  if (progress.status === 'failed') {
    return <FailedState identification={identification} errorCode={progress.errorCode} />;
  }
  if (!isConnected) return <OfflineState identification={identification} />;
  return <ResultsSkeleton statusText={t(progress.remoteImageKey ? 'matching' : 'uploading')} />;
}
