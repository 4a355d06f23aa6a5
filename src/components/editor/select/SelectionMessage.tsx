import { useTranslation } from 'react-i18next';
import { getCropPlan, type EditorState } from '../../../services/editor/editorState';
import { useEditorState } from '../../../services/editor/useEditorState';
import { getSelectionWarning } from '../../../services/images/geometry/selection';
import { Notice } from '../../ui/Notice';
import { CanvasHint } from '../canvas/CanvasHint';

function getWarning(state: EditorState) {
  if (!state.selection) return null;
  return getCropPlan(state) ? getSelectionWarning(state.selection) : 'outsidePhoto';
}

/** Reads the committed selection, so that no warning flickers while a rectangle is drawn. */
export function SelectionMessage() {
  const { t } = useTranslation('editor', { keyPrefix: 'select' });
  const warning = useEditorState(getWarning);
  if (!warning) return <CanvasHint text={t('hint')} />;
  return <Notice icon="alert-outline" message={t(`warning.${warning}`)} />;
}
