import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { sizes, useAppTheme } from '../ui/theme';

interface Props {
  /** From 0, the photo, to 1, the font. */
  initialValue: number;
  onChange: (value: number) => void;
}

export function BlendSlider({ initialValue, onChange }: Props) {
  const { t } = useTranslation('fontDetail', { keyPrefix: 'compare' });
  const { colors } = useAppTheme();
  return (
    <Row>
      <Text variant="caption" color="onSurfaceVariant">
        {t('photo')}
      </Text>
      <Slider
        accessibilityLabel={t('sliderLabel')}
        value={initialValue}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outlineVariant}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <Text variant="caption" color="onSurfaceVariant">
        {t('font')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: sizes.touchTarget },
});
