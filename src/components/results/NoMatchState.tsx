import { useTranslation } from 'react-i18next';
import type { Identification } from '../../services/identifications/identification';
import { Badge } from '../ui/Badge';
import { ScreenFooter } from '../ui/ScreenFooter';
import { StateMessage } from '../ui/StateMessage';
import { ChangeSelectionButton } from './ChangeSelectionButton';
import { EarlierResultsLink } from './EarlierResultsLink';
import { RematchChips } from './RematchChips';

export function NoMatchState({ identification }: { identification: Identification }) {
  const { t } = useTranslation(['results', 'common']);
  const count = identification.match?.searchedFontCount ?? null;
  const category = t(`common:category.${identification.query.category}`);
  return (
    <>
      <RematchChips identification={identification} />
      <StateMessage
        icon="text-search"
        title={t('noMatch.title')}
        hint={count === 0 ? t('noMatch.emptyCategory', { category }) : t('noMatch.hint')}
      >
        {count !== null && count > 0 && <Badge label={t('searchedFontCount', { count })} />}
        <EarlierResultsLink identification={identification} />
      </StateMessage>
      <ScreenFooter>
        <ChangeSelectionButton identification={identification} />
      </ScreenFooter>
    </>
  );
}
