import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from 'react-native-paper';
import { CATEGORIES, type Category } from '../../services/search/category';
import { sizes, spacing, typography, useAppTheme } from './theme';

interface Props {
  value: Category;
  onChange: (category: Category) => void;
}

/** Spans the full screen width and applies the screen margin itself. */
export function CategoryChips({ value, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  // The last chip is the only one that a phone's width can hide.
  const isLastSelected = value === CATEGORIES.at(-1);
  const revealSelectedChip = () => {
    if (isLastSelected) scrollViewRef.current?.scrollToEnd({ animated: false });
  };
  useEffect(revealSelectedChip, [isLastSelected]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={revealSelectedChip}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {CATEGORIES.map((category) => {
        const isSelected = category === value;
        return (
          <Chip
            key={category}
            mode="outlined"
            selected={isSelected}
            showSelectedCheck={false}
            hitSlop={spacing.xs}
            maxFontSizeMultiplier={1.5}
            onPress={() => onChange(category)}
            style={[
              styles.chip,
              isSelected
                ? { backgroundColor: colors.onSurface, borderColor: colors.onSurface }
                : { backgroundColor: colors.background, borderColor: colors.outlineVariant },
            ]}
            textStyle={[styles.label, { color: isSelected ? colors.background : colors.onSurface }]}
          >
            {t(`category.${category}`)}
          </Chip>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  // Narrow enough for the last chip to show at the edge of a 320-point screen.
  row: { gap: 6, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  chip: { borderRadius: sizes.touchTarget },
  label: { ...typography.chip, marginVertical: spacing.sm, marginLeft: 10, marginRight: 10 },
});
