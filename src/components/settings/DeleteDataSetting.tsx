import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/context';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Notice } from '../ui/Notice';
import { spacing } from '../ui/theme';
import { SettingRow } from './SettingRow';

const OUTCOME_STYLES = {
  deleted: { tone: 'success', icon: 'check-circle-outline' },
  queued: { tone: 'warning', icon: 'cloud-off-outline' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
} as const;

export function DeleteDataSetting() {
  const { t } = useTranslation(['settings', 'common']);
  const { identifications } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: identifications.deleteAllData,
    networkMode: 'always',
  });
  const outcome = deletion.isError ? 'failed' : deletion.data;

  return (
    <>
      <SettingRow
        icon="trash-can-outline"
        label={t('deleteData.action')}
        isDestructive
        isBusy={deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {outcome && (
        <Notice
          {...OUTCOME_STYLES[outcome]}
          message={t(`deleteData.${outcome}`)}
          style={styles.notice}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('deleteData.title')}
          message={t('deleteData.message')}
          confirmLabel={t('common:delete')}
          onConfirm={deletion.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.lg },
});
