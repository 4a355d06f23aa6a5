import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/context';
import {
  getEffectiveQuery,
  type MatchedIdentification,
} from '../../services/identifications/identification';
import { useReopenEditor } from '../editor/useReopenEditor';
import { CropImage } from '../identifications/CropImage';
import { InlineButton } from '../ui/InlineButton';
import { Row } from '../ui/Row';
import { TextDialog } from '../ui/TextDialog';
import { spacing } from '../ui/theme';

export function RefinementActions({ identification }: { identification: MatchedIdentification }) {
  const { t } = useTranslation('results');
  const { identifications } = useServices();
  const { identifyAnotherLine } = useReopenEditor(identification);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const query = getEffectiveQuery(identification);

  function matchWithLetters(letters: string) {
    setIsCorrecting(false);
    identifications.matchAgain(identification.id, { ...query, typedText: letters || null });
  }

  return (
    <Row style={styles.actions}>
      <InlineButton
        icon="pencil-outline"
        label={t('correctLetters.action')}
        onPress={() => setIsCorrecting(true)}
      />
      <InlineButton icon="plus" label={t('identifyAnotherLine')} onPress={identifyAnotherLine} />
      {isCorrecting && (
        <TextDialog
          title={t('correctLetters.title')}
          fieldLabel={t('correctLetters.label')}
          submitLabel={t('matchAgain')}
          initialText={query.typedText ?? identification.match.recognizedText}
          onSubmit={matchWithLetters}
          onCancel={() => setIsCorrecting(false)}
        >
          <CropImage crop={identification.crop} style={styles.crop} />
        </TextDialog>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.screen, rowGap: 0 },
  crop: { height: 56 },
});
