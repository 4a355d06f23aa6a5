import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatScore, type FontMatch } from '../../services/search/fontMatch';
import { LicenseBadge } from '../fonts/LicenseBadge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { spacing, useAppTheme } from '../ui/theme';

interface Props extends PropsWithChildren {
  font: FontMatch;
  isChosen: boolean;
}

export function SimilarFontRow({ font, isChosen, children }: Props) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.row, { borderColor: colors.outlineVariant }]}>
      <View style={styles.summary}>
        {isChosen && <Icon name="check-circle" size={18} color="success" />}
        <Text variant="label" style={styles.name}>
          {font.name}
          <Text variant="caption" color="onSurfaceVariant">
            {'  '}
            {font.styleName}
          </Text>
        </Text>
        <LicenseBadge license={font.license} />
        <Text variant="captionStrong" hasTabularFigures maxFontSizeMultiplier={1.5}>
          {formatScore(font.score)}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, borderBottomWidth: StyleSheet.hairlineWidth },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1, flexBasis: '50%' },
});
