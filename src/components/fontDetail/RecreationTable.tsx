import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasPerspectiveCorrection } from '../../services/images/geometry/correction';
import type { EditedPhoto } from '../../services/images/photo';
import { createCss } from '../../services/lettering/createCss';
import { describeLettering, type Lettering } from '../../services/lettering/lettering';
import type { FontMatch } from '../../services/search/fontMatch';
import { InlineButton } from '../ui/InlineButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { TableRow } from './TableRow';
import { useFontActions } from './useFontActions';

export function RecreationTable({ photo, font }: { photo: EditedPhoto; font: FontMatch }) {
  const { t } = useTranslation('fontDetail');
  const { copyText } = useFontActions(font);
  const lettering =
    font.fitParameters &&
    describeLettering(font.fitParameters, hasPerspectiveCorrection(photo.corners));

  return (
    <View>
      <Row>
        <Text variant="label" role="heading">
          {t('recreate.title')}
        </Text>
        <InlineButton
          icon="code-braces"
          label={t('copyCss')}
          onPress={() => copyText(createCss(font, lettering), 'cssCopied')}
        />
      </Row>
      <ValueRow label={t('recreate.style')} value={`${font.styleName} (${font.weight})`} />
      {lettering && <LetteringRows {...lettering} />}
    </View>
  );
}

function LetteringRows({ tracking, widthPercent, slantDeg }: Lettering) {
  const { t } = useTranslation('fontDetail', { keyPrefix: 'recreate' });
  return (
    <>
      <ValueRow label={t('letterSpacing')} value={tracking > 0 ? `+${tracking}` : `${tracking}`} />
      {widthPercent !== null && <ValueRow label={t('width')} value={`${widthPercent}%`} />}
      {slantDeg !== 0 && <ValueRow label={t('slant')} value={`${slantDeg}°`} />}
    </>
  );
}

function ValueRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <TableRow>
        <Text color="onSurfaceVariant" style={styles.label}>
          {label}
        </Text>
        <Text hasTabularFigures>{value}</Text>
      </TableRow>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexBasis: '40%' },
});
