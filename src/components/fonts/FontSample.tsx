import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsConnected } from '../../services/connectivity';
import { SAMPLE_HEIGHTS } from '../../services/previews/sampleSize';
import { useSampleUri, type Sample } from '../../services/previews/useSampleUri';
import type { FontMatch } from '../../services/search/fontMatch';
import { Text } from '../ui/Text';
import { useAppTheme } from '../ui/theme';

interface Props extends Omit<Sample, 'fontId'> {
  font: FontMatch;
}

/** Has a fixed height. expo-image keeps the previous sample on screen until the next has loaded. */
export function FontSample({ font, ...sample }: Props) {
  const { t } = useTranslation('results');
  const { colors } = useAppTheme();
  const isConnected = useIsConnected();
  const { uri, reportFailure } = useSampleUri({ ...sample, fontId: font.fontId });

  return (
    <View style={[styles.frame, { height: SAMPLE_HEIGHTS[sample.size] }]}>
      {uri ? (
        <Image
          accessible
          accessibilityLabel={t('sampleLabel', { text: sample.text || font.name, name: font.name })}
          source={uri}
          tintColor={colors.onSurface}
          contentFit="contain"
          contentPosition="left"
          // A disk cache would keep the user's text after its identification is deleted.
          cachePolicy="memory"
          // The list already limits the mounted rows; a lazy one would keep the previous text.
          loading="eager"
          onError={reportFailure}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
          {isConnected ? t('sampleUnavailable') : t('sampleOffline')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
});
