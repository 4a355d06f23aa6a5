import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { useIsImporting } from '../../services/editor/useEditorState';
import { useEditorLauncher } from '../editor/useEditorLauncher';
import { Button } from '../ui/Button';

export function GalleryButton() {
  const { t } = useTranslation('home');
  const { editor } = useServices();
  const launchEditor = useEditorLauncher();
  return (
    <Button
      variant="secondary"
      icon="image-outline"
      label={t('chooseFromGallery')}
      isLoading={useIsImporting('gallery')}
      onPress={() => void launchEditor(editor.pickFromGallery())}
    />
  );
}
