import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsIdentifying } from '../../services/identifications/hooks';
import { hasResults, type Identification } from '../../services/identifications/identification';
import { useReopenEditor } from '../editor/useReopenEditor';
import { CropImage } from '../identifications/CropImage';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Spinner } from '../ui/Spinner';
import { radii, spacing } from '../ui/theme';
import { useIsShortScreen } from '../ui/useIsShortScreen';
import { useIsTypingOnShortScreen } from '../ui/useIsTypingOnShortScreen';

export function ResultsHeader({ identification }: { identification: Identification }) {
  const { t } = useTranslation('results');
  const { changeSelection } = useReopenEditor(identification);
  const isRematching = useIsIdentifying(identification) && hasResults(identification);
  const cropHeight = useIsShortScreen() ? 56 : 72;
  const isTypingOnShortScreen = useIsTypingOnShortScreen();
  return (
    <>
      <ScreenHeader title={t('title')}>
        {isRematching && <Spinner label={t('matching')} />}
        <IconButton icon="crop" label={t('changeSelection')} onPress={changeSelection} />
      </ScreenHeader>
      {!isTypingOnShortScreen && (
        <CropImage
          accessible
          role="img"
          aria-label={t('cropLabel')}
          crop={identification.crop}
          style={[styles.crop, { height: cropHeight }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  crop: { marginHorizontal: spacing.screen, marginBottom: spacing.sm, borderRadius: radii.field },
});
