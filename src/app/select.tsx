import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../components/editor/EditorScreen';
import { IdentifyButton } from '../components/editor/select/IdentifyButton';
import { QueryFields } from '../components/editor/select/QueryFields';
import { SelectionCanvas } from '../components/editor/select/SelectionCanvas';
import { ScreenFooter } from '../components/ui/ScreenFooter';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useIsKeyboardVisible } from '../components/ui/useIsKeyboardVisible';
import type { EditorSession } from '../services/editor/editorState';

export default function SelectTextScreen() {
  return <EditorScreen content={SelectText} />;
}

function SelectText({ session }: { session: EditorSession }) {
  const { t } = useTranslation('editor');
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <>
      <ScreenHeader title={t('select.title')} />
      <SelectionCanvas session={session} isKeyboardVisible={isKeyboardVisible} />
      <QueryFields isKeyboardVisible={isKeyboardVisible} />
      <ScreenFooter>
        <IdentifyButton />
      </ScreenFooter>
    </>
  );
}
