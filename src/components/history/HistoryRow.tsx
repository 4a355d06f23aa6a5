import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/context';
import {
  getEffectiveQuery,
  type Identification,
} from '../../services/identifications/identification';
import { CropImage } from '../identifications/CropImage';
import { getResultsHref } from '../identifications/routes';
import { useIdentificationTitle } from '../identifications/useIdentificationTitle';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useIsShortScreen } from '../ui/useIsShortScreen';
import { HistoryRowStatus } from './HistoryRowStatus';
import { SwipeToDelete } from './SwipeToDelete';

const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

interface Props {
  identification: Identification;
}

export const HistoryRow = memo(function HistoryRow({ identification }: Props) {
  const { id, crop, createdAt } = identification;
  const { t } = useTranslation();
  const router = useRouter();
  const { identifications, toasts } = useServices();
  const title = useIdentificationTitle(identification);
  const category = t(`category.${getEffectiveQuery(identification).category}`);
  const thumbnailSize = useIsShortScreen() ? { width: 76, height: 52 } : { width: 104, height: 64 };

  function deleteIdentification() {
    identifications.deleteIdentification(id).catch(() => toasts.showToast('deleteFailed'));
  }

  return (
    <SwipeToDelete onDelete={deleteIdentification}>
      <View style={styles.row}>
        <Touchable
          testID="history-row"
          accessibilityActions={[{ name: 'delete', label: t('delete') }]}
          onAccessibilityAction={deleteIdentification}
          onPress={() => router.navigate(getResultsHref(id))}
          style={styles.summary}
        >
          <CropImage crop={crop} style={thumbnailSize} />
          <View style={styles.text}>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {timeFormat.format(new Date(createdAt))} · {category}
            </Text>
          </View>
        </Touchable>
        <HistoryRowStatus identification={identification} />
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
