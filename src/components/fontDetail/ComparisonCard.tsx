import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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

const INITIAL_BLEND = 0.45;

/** The slider's first half fades the letters in, and its second half fades the photo out. */
function getOpacities(blend: number) {
  return { overlay: Math.min(2 * blend, 1), photo: Math.min(2 - 2 * blend, 1) };
}

interface Props {
  identification: MatchedIdentification;
  font: FontMatch;
}

export function ComparisonCard({ identification, font }: Props) {
  const { crop } = identification;
  const { t } = useTranslation('fontDetail', { keyPrefix: 'compare' });
  const overlay = useOverlayUri(identification, font.fontId);
  const [blend, setBlend] = useState(INITIAL_BLEND);
  const opacities = getOpacities(blend);
  const aspectRatio = Math.min(Math.max(crop.widthPx / crop.heightPx, 2), 4);

  return (
    <Card style={styles.card}>
      <Row>
        <Text variant="label" role="heading" style={styles.title}>
          {t('title')}
        </Text>
        <Text variant="label" hasTabularFigures>
          {formatScore(font.score)}
        </Text>
      </Row>
      <CropImage
        crop={crop}
        imageOpacity={overlay.data ? opacities.photo : 1}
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
            style={[StyleSheet.absoluteFill, { opacity: opacities.overlay }]}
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
  title: { flex: 1 },
  crop: { marginTop: spacing.sm, paddingHorizontal: 0 },
});
