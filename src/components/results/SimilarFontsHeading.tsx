import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';

interface Props {
  hasSimilarFonts: boolean;
  searchedFontCount: number | null;
}

export function SimilarFontsHeading({ hasSimilarFonts, searchedFontCount }: Props) {
  const { t } = useTranslation('results');
  return (
    <Row style={styles.heading}>
      {hasSimilarFonts && (
        <Text variant="label" role="heading">
          {t('similarFonts')}
        </Text>
      )}
      {searchedFontCount !== null && (
        <Text variant="caption" color="onSurfaceVariant">
          {t('searchedFontCount', { count: searchedFontCount })}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
