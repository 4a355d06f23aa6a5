import { useTranslation } from 'react-i18next';
import { MAX_DEFAULT_PREVIEW_TEXT_LENGTH } from '../../services/settings/createSettings';
import { TextDialog } from '../ui/TextDialog';
import { SettingRow } from './SettingRow';
import { useSettingEditor } from './useSettingEditor';

export function DefaultPreviewTextSetting() {
  const { t } = useTranslation(['settings', 'common']);
  const editor = useSettingEditor('defaultPreviewText');
  return (
    <>
      <SettingRow
        icon="format-text"
        label={t('previewText.label')}
        value={editor.value || t('previewText.empty')}
        onPress={editor.openDialog}
      />
      {editor.isDialogOpen && (
        <TextDialog
          title={t('previewText.title')}
          message={t('previewText.hint', { maxLength: MAX_DEFAULT_PREVIEW_TEXT_LENGTH })}
          fieldLabel={t('previewText.title')}
          submitLabel={t('common:save')}
          initialText={editor.value}
          placeholder={t('previewText.empty')}
          maxLength={MAX_DEFAULT_PREVIEW_TEXT_LENGTH}
          onSubmit={editor.saveValue}
          onCancel={editor.closeDialog}
        />
      )}
    </>
  );
}
