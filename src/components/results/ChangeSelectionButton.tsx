import { useTranslation } from 'react-i18next';
import type { Identification } from '../../services/identifications/identification';
import { useReopenEditor } from '../editor/useReopenEditor';
import { Button } from '../ui/Button';

export function ChangeSelectionButton({ identification }: { identification: Identification }) {
  const { t } = useTranslation('results');
  const { changeSelection } = useReopenEditor(identification);
  return <Button icon="crop" label={t('changeSelection')} onPress={changeSelection} />;
}
