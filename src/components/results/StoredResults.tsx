import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { useResults } from '../../services/identifications/hooks';
import type { MatchedIdentification } from '../../services/identifications/identification';
import { Button } from '../ui/Button';
import { ScreenFooter } from '../ui/ScreenFooter';
import { StateMessage } from '../ui/StateMessage';
import { ProgressState } from './ProgressState';
import { ResultsList } from './ResultsList';

export function StoredResults({ identification }: { identification: MatchedIdentification }) {
  const { t } = useTranslation('results');
  const { identifications } = useServices();
  const { data: results, isError } = useResults(identification.match);

  if (results) return <ResultsList identification={identification} results={results} />;
  // Reading the file takes a frame or two, too short for a spinner.
  if (!isError) return null;
  if (identification.progress.status !== 'done')
    return <ProgressState identification={identification} />;

  return (
    <>
      <StateMessage
        icon="file-alert-outline"
        title={t('unreadable.title')}
        hint={t('unreadable.hint')}
      />
      <ScreenFooter>
        <Button
          icon="refresh"
          label={t('matchAgain')}
          onPress={() => identifications.matchAgain(identification.id)}
        />
      </ScreenFooter>
    </>
  );
}
