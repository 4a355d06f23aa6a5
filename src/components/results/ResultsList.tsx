import { useEffect } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useIsIdentifying } from '../../services/identifications/hooks';
import type { MatchedIdentification } from '../../services/identifications/identification';
import { usePreviewText } from '../../services/previews/usePreviewText';
import type { FontMatch } from '../../services/search/fontMatch';
import { PreviewTextField } from '../fonts/PreviewTextField';
import { spacing } from '../ui/theme';
import { useIsTypingOnShortScreen } from '../ui/useIsTypingOnShortScreen';
import { AttemptNotice } from './AttemptNotice';
import { RefinementActions } from './RefinementActions';
import { RematchChips } from './RematchChips';
import { ResultItem } from './ResultItem';
import { SimilarFontsHeading } from './SimilarFontsHeading';

interface Props {
  identification: MatchedIdentification;
  results: FontMatch[];
}

export function ResultsList({ identification, results }: Props) {
  const { fieldText, setFieldText, sampleText } = usePreviewText(identification);
  const isStale = useIsIdentifying(identification);
  const isTypingOnShortScreen = useIsTypingOnShortScreen();
  const { initialPreviewText, searchedFontCount } = identification.match;
  const [topMatch, ...similarFonts] = results;
  const itemProps = { identification, sampleText, isStale };

  // Corrected letters and the next visit start from the text whose samples are stored.
  useEffect(() => () => setFieldText(undefined), [setFieldText, initialPreviewText]);

  return (
    <>
      <View style={styles.field}>
        <PreviewTextField value={fieldText} onChangeText={setFieldText} />
      </View>
      <FlatList
        data={similarFonts}
        keyExtractor={(font) => font.fontId}
        renderItem={({ item, index }) => <ResultItem {...itemProps} font={item} rank={index + 1} />}
        ListHeaderComponent={
          <>
            <View style={styles.filters}>
              {!isTypingOnShortScreen && <RematchChips identification={identification} />}
              <AttemptNotice identification={identification} />
            </View>
            {topMatch && (
              <ResultItem {...itemProps} key={topMatch.fontId} font={topMatch} rank={0} />
            )}
            <RefinementActions identification={identification} />
            <SimilarFontsHeading
              hasSimilarFonts={similarFonts.length > 0}
              searchedFontCount={searchedFontCount}
            />
          </>
        }
        // Every mounted row requests a preview for each change of the text.
        windowSize={5}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
  filters: { gap: spacing.sm, paddingBottom: spacing.sm },
  content: { paddingBottom: spacing.xl },
});
