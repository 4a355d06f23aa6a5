import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { interpolate } from 'react-native-reanimated';
import { useOverlayUri } from '../../services/identifications/hooks';
import type { MatchedIdentification } from '../../services/identifications/identification';
import { formatScore, type FontMatch } from '../../services/search/fontMatch';
import { CropImage } from '../identifications/CropImage';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
import { BlendSlider } from './BlendSlider';
import { OverlayStatus } from './OverlayStatus';

// The slider runs from the photo alone, through the letters over the photo, to the letters alone.
const BLEND_STOPS = [0, 0.5, 1];
const PHOTO_OPACITIES = [1, 1, 0];
const OVERLAY_OPACITIES = [0, 0.85, 1];
const INITIAL_BLEND = 0.5;

interface Props {
  identification: MatchedIdentification;
  font: FontMatch;
  rank: number;
}

export function ComparisonCard({ identification, font, rank }: Props) {
  const { crop } = identification;
  const { t } = useTranslation('fontDetail', { keyPrefix: 'compare' });
  const overlay = useOverlayUri(identification, font.fontId, rank);
  const [blend, setBlend] = useState(INITIAL_BLEND);
  const aspectRatio = Math.min(Math.max(crop.widthPx / crop.heightPx, 2), 4);

  return (
    <Card style={styles.card}>
      <Row>
        <Text variant="label" role="heading">
          {t('title')}
        </Text>
        <Text variant="label" hasTabularFigures>
          {formatScore(font.score)}
        </Text>
      </Row>
      <CropImage
        crop={crop}
        imageOpacity={overlay.data ? interpolate(blend, BLEND_STOPS, PHOTO_OPACITIES) : 1}
        style={[styles.crop, { aspectRatio }]}
      >
        {overlay.data && (
          <Image
            accessible
            accessibilityLabel={t('overlayLabel', { name: font.name })}
            source={overlay.data}
            tintColor={crop.overlayColor}
            contentFit="contain"
            cachePolicy="memory"
            style={[
              StyleSheet.absoluteFill,
              { opacity: interpolate(blend, BLEND_STOPS, OVERLAY_OPACITIES) },
            ]}
          />
        )}
      </CropImage>
      {overlay.data ? (
        <BlendSlider initialValue={INITIAL_BLEND} onChange={setBlend} />
      ) : (
        <OverlayStatus error={overlay.error} onRetry={() => void overlay.refetch()} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  crop: { marginTop: spacing.sm },
});
