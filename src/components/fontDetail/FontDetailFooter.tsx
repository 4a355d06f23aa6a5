import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/context';
import type { Identification } from '../../services/identifications/identification';
import type { FontMatch } from '../../services/search/fontMatch';
import { Button } from '../ui/Button';
import { ScreenFooter } from '../ui/ScreenFooter';
import { useFontActions } from './useFontActions';

interface Props {
  identification: Identification;
  font: FontMatch;
}

export function FontDetailFooter({ identification, font }: Props) {
  const { fontId, name } = font;
  const { t } = useTranslation('fontDetail');
  const { identifications } = useServices();
  const { openWebPage } = useFontActions(font);
  const isChosen = identification.chosenFont?.fontId === fontId;

  return (
    <ScreenFooter style={styles.footer}>
      <Button
        variant={isChosen ? 'success' : 'secondary'}
        icon={isChosen ? 'check-circle' : 'check-circle-outline'}
        label={isChosen ? t('chosen') : t('choose')}
        accessibilityHint={isChosen ? t('unchooseHint') : undefined}
        onPress={() =>
          identifications.setChosenFont(identification.id, isChosen ? null : { fontId, name })
        }
        style={styles.chooseButton}
      />
      <Button
        trailingIcon="open-in-new"
        label={t('getFont')}
        disabled={!openWebPage}
        onPress={openWebPage}
        style={styles.getFontButton}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap' },
  chooseButton: { flexGrow: 1 },
  getFontButton: { flexGrow: 6 },
});
