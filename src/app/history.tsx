import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HistoryList } from '../components/history/HistoryList';
import { PickerNotice } from '../components/home/PickerNotice';
import { TakePhotoButton } from '../components/home/TakePhotoButton';
import { ConfirmDialog } from '../components/ui/ConfirmDialog';
import { Screen } from '../components/ui/Screen';
import { ScreenFooter } from '../components/ui/ScreenFooter';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { StateMessage } from '../components/ui/StateMessage';
import { Text } from '../components/ui/Text';
import { TextButton } from '../components/ui/TextButton';
import { spacing } from '../components/ui/theme';
import { useServices } from '../services/context';
import { useIdentifications } from '../services/identifications/hooks';

export default function HistoryScreen() {
  const { t } = useTranslation('history');
  const services = useServices();
  const identifications = useIdentifications();
  const [isConfirming, setIsConfirming] = useState(false);
  const isEmpty = identifications.length === 0;

  function clearHistory() {
    services.identifications.clearHistory().catch(() => services.toasts.showToast('deleteFailed'));
  }

  return (
    <Screen>
      <ScreenHeader>
        {!isEmpty && <TextButton label={t('clear.action')} onPress={() => setIsConfirming(true)} />}
      </ScreenHeader>
      <Text variant="title" role="heading" style={styles.title}>
        {t('title')}
      </Text>
      {isEmpty ? (
        <>
          <StateMessage icon="history" title={t('empty.title')} hint={t('empty.hint')} />
          <ScreenFooter>
            <PickerNotice />
            <TakePhotoButton />
          </ScreenFooter>
        </>
      ) : (
        <HistoryList identifications={identifications} />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('clear.title')}
          message={t('clear.message')}
          confirmLabel={t('clear.confirm')}
          onConfirm={clearHistory}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.screen },
});
