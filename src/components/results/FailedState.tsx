import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import type { Identification } from '../../services/identifications/identification';
import { useDescribeError } from '../identifications/useDescribeError';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ScreenFooter } from '../ui/ScreenFooter';
import { StateMessage } from '../ui/StateMessage';
import { ChangeSelectionButton } from './ChangeSelectionButton';
import { EarlierResultsLink } from './EarlierResultsLink';

interface Props {
  identification: Identification;
  errorCode: string;
}

export function FailedState({ identification, errorCode }: Props) {
  const { t } = useTranslation();
  const { identifications } = useServices();
  const describeError = useDescribeError();
  const { codeLabel, ...description } = describeError(errorCode);
  const needsNewSelection = errorCode === 'no_latin_glyphs';

  return (
    <>
      <StateMessage {...description}>
        {codeLabel && <Badge label={codeLabel} />}
        <EarlierResultsLink identification={identification} />
      </StateMessage>
      <ScreenFooter>
        {needsNewSelection && <ChangeSelectionButton identification={identification} />}
        <Button
          variant={needsNewSelection ? 'secondary' : 'primary'}
          icon="refresh"
          label={t('retry')}
          onPress={() => identifications.matchAgain(identification.id)}
        />
      </ScreenFooter>
    </>
  );
}
