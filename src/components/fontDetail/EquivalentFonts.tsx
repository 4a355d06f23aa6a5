import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EquivalentFont } from '../../services/search/fontMatch';
import { LicenseBadge } from '../fonts/LicenseBadge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { TableRow } from './TableRow';
import { useFontActions } from './useFontActions';

export function EquivalentFonts({ fonts }: { fonts: EquivalentFont[] }) {
  const { t } = useTranslation('fontDetail');
  if (fonts.length === 0) return null;
  return (
    <View>
      <Text variant="label" role="heading" style={styles.heading}>
        {t('sameLetters')}
      </Text>
      {fonts.map((font) => (
        <EquivalentFontRow key={font.fontId} font={font} />
      ))}
    </View>
  );
}

function EquivalentFontRow({ font }: { font: EquivalentFont }) {
  const { openWebPage } = useFontActions(font);
  const row = (
    <TableRow>
      <Text style={styles.name}>{font.name}</Text>
      <LicenseBadge license={font.license} />
      {openWebPage && <Icon name="open-in-new" size={18} color="onSurfaceVariant" />}
    </TableRow>
  );
  if (!openWebPage) return row;
  return (
    <Touchable role="link" onPress={openWebPage}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  name: { flex: 1 },
});
