import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatScore, isExactMatch, type FontMatch } from '../../services/search/fontMatch';
import { FontBadges } from '../fonts/FontBadges';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';

interface Props extends PropsWithChildren {
  font: FontMatch;
  isChosen: boolean;
}

export function TopMatchCard({ font, isChosen, children }: Props) {
  const { t } = useTranslation('results');
  return (
    <Card>
      <Row>
        <Row>
          {isExactMatch(font) ? (
            <Badge tone="success" icon="check-decagram" label={t('exactMatch')} />
          ) : (
            <Badge label={t('closestMatch')} />
          )}
          {isChosen && <Badge tone="success" label={t('chosen')} />}
        </Row>
        <Text variant="label" hasTabularFigures>
          {formatScore(font.score)}
        </Text>
      </Row>
      {children}
      <Row>
        <Text variant="heading">{font.name}</Text>
        <FontBadges font={font} />
      </Row>
      <Text variant="caption" color="onSurfaceVariant" numberOfLines={2} style={styles.credit}>
        {font.styleName} · {font.publisher}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  credit: { marginTop: spacing.xs },
});
