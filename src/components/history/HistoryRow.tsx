import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../services/context';
import {
  getEffectiveQuery,
  hasResults,
  type Identification,
} from '../../services/identifications/identification';
import { CropImage } from '../identifications/CropImage';
import { getResultsHref } from '../identifications/routes';
import { useIdentificationTitle } from '../identifications/useIdentificationTitle';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { spacing } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useIsShortScreen } from '../ui/useIsShortScreen';
import { HistoryRowStatus } from './HistoryRowStatus';
import { SwipeToDelete } from './SwipeToDelete';

/** In points at the default text size. With less room, the status moves below the text. */
const MIN_TEXT_WIDTH = 100;

const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

interface Props {
  identification: Identification;
}

export const HistoryRow = memo(function HistoryRow({ identification }: Props) {
  const { id, crop, createdAt, progress } = identification;
  const { t } = useTranslation();
  const router = useRouter();
  const { identifications, toasts } = useServices();
  const title = useIdentificationTitle(identification);
  const category = t(`category.${getEffectiveQuery(identification).category}`);
  const thumbnailSize = useIsShortScreen() ? { width: 76, height: 52 } : { width: 104, height: 64 };
  const { fontScale } = useWindowDimensions();
  const canRetry = progress.status === 'failed' && !hasResults(identification);

  function deleteIdentification() {
    identifications.deleteIdentification(id).catch(() => toasts.showToast('deleteFailed'));
  }

  return (
    <SwipeToDelete onDelete={deleteIdentification}>
      {(isSwiped) => (
        <View style={styles.row}>
          <Touchable
            testID="history-row"
            accessibilityActions={[{ name: 'delete', label: t('delete') }]}
            onAccessibilityAction={deleteIdentification}
            onPress={isSwiped ? undefined : () => router.navigate(getResultsHref(id))}
            style={styles.summary}
          >
            <CropImage crop={crop} style={thumbnailSize} />
            <Row style={styles.details}>
              <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
                <Text variant="label">{title}</Text>
                <Text variant="caption" color="onSurfaceVariant">
                  {timeFormat.format(new Date(createdAt))} · {category}
                </Text>
              </View>
              <HistoryRowStatus identification={identification} />
            </Row>
          </Touchable>
          {canRetry && (
            <TextButton
              label={t('retry')}
              onPress={() => identifications.matchAgain(id)}
              style={styles.retryButton}
            />
          )}
        </View>
      )}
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
  details: { flex: 1 },
  text: { flexGrow: 1, flexShrink: 1 },
  retryButton: { paddingHorizontal: 0 },
});
