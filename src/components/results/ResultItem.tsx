import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MatchedIdentification } from '../../services/identifications/identification';
import { getResultsSampleSize } from '../../services/previews/sampleSize';
import { formatScore, isExactMatch, type FontMatch } from '../../services/search/fontMatch';
import { FontSample } from '../fonts/FontSample';
import { getFontDetailHref } from '../identifications/routes';
import { spacing } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { SimilarFontRow } from './SimilarFontRow';
import { TopMatchCard } from './TopMatchCard';

interface Props {
  identification: MatchedIdentification;
  font: FontMatch;
  rank: number;
  sampleText: string;
  /** True while a new match is about to replace this result. */
  isStale: boolean;
}

export const ResultItem = memo(function ResultItem(props: Props) {
  const { identification, font, rank, sampleText, isStale } = props;
  const { id, match, chosenFont } = identification;
  const { t } = useTranslation('results');
  const router = useRouter();

  const isChosen = chosenFont?.fontId === font.fontId;
  const Layout = rank === 0 ? TopMatchCard : SimilarFontRow;
  const labelParts = [
    rank === 0 && t(isExactMatch(font) ? 'exactMatch' : 'closestMatch'),
    `${font.name} ${font.styleName}`,
    t(`license.${font.license}`),
    formatScore(font.score),
    isChosen && t('chosen'),
  ];

  return (
    <Touchable
      testID="result"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(getFontDetailHref(id, font.fontId))}
      style={[styles.item, isStale && styles.stale]}
    >
      <Layout font={font} isChosen={isChosen}>
        <FontSample
          match={match}
          font={font}
          rank={rank}
          text={sampleText}
          size={getResultsSampleSize(rank)}
        />
      </Layout>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  item: { marginHorizontal: spacing.screen },
  stale: { opacity: 0.4 },
});
