import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { MatchedIdentification } from '../../services/identifications/identification';
import { usePreviewText } from '../../services/previews/usePreviewText';
import type { FontMatch } from '../../services/search/fontMatch';
import { FontSample } from '../fonts/FontSample';
import { PreviewTextField } from '../fonts/PreviewTextField';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { spacing } from '../ui/theme';
import { useIsTypingOnShortScreen } from '../ui/useIsTypingOnShortScreen';
import { ComparisonCard } from './ComparisonCard';
import { EquivalentFonts } from './EquivalentFonts';
import { FontDetailFooter } from './FontDetailFooter';
import { FontHeading } from './FontHeading';
import { RecreationTable } from './RecreationTable';
import { useFontActions } from './useFontActions';

interface Props {
  identification: MatchedIdentification;
  font: FontMatch;
  rank: number;
}

export function FontDetail({ identification, font, rank }: Props) {
  const { t } = useTranslation('fontDetail');
  const { copyText, shareFont, openWebPage } = useFontActions(font);
  const { fieldText, setFieldText, sampleText } = usePreviewText(identification);
  const isTypingOnShortScreen = useIsTypingOnShortScreen();

  return (
    <Screen>
      <ScreenHeader>
        <IconButton
          icon="content-copy"
          size={22}
          label={t('copyName')}
          onPress={() => copyText(font.name, 'nameCopied')}
        />
        <IconButton icon="export-variant" label={t('share')} onPress={shareFont} />
      </ScreenHeader>
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.specimen}>
          {!isTypingOnShortScreen && <FontHeading font={font} />}
          <FontSample
            match={identification.match}
            font={font}
            rank={rank}
            text={sampleText}
            size="large"
          />
          <PreviewTextField value={fieldText} onChangeText={setFieldText} />
        </View>
        {font.license === 'freemium' && (
          <Notice icon="alert-outline" message={t('freemiumNotice')} />
        )}
        {!openWebPage && <Notice tone="neutral" icon="link-off" message={t('noLink')} />}
        <ComparisonCard identification={identification} font={font} />
        <RecreationTable photo={identification.photo} font={font} />
        <EquivalentFonts fonts={font.equivalentFonts} />
      </ScrollView>
      <FontDetailFooter identification={identification} font={font} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  specimen: { gap: spacing.xs },
});
