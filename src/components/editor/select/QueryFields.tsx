import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services/context';
import { useEditorState } from '../../../services/editor/useEditorState';
import { CategoryChips } from '../../ui/CategoryChips';
import { LatinTextField } from '../../ui/LatinTextField';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

/** The category gives way to the keyboard, so that a small phone still shows the selection. */
export function QueryFields({ isKeyboardVisible }: { isKeyboardVisible: boolean }) {
  const { t } = useTranslation('editor', { keyPrefix: 'select' });
  const { editor } = useServices();
  const category = useEditorState((state) => state.category);
  const typedText = useEditorState((state) => state.typedText);

  return (
    <View style={styles.fields}>
      {!isKeyboardVisible && (
        <View>
          <FieldLabel text={t('category')} />
          <CategoryChips value={category} onChange={editor.setCategory} />
        </View>
      )}
      <View>
        <FieldLabel text={t('typedText')} />
        <View style={styles.textField}>
          <LatinTextField
            label={t('typedText')}
            placeholder={t('typedTextPlaceholder')}
            value={typedText}
            onChangeText={editor.setTypedText}
          />
        </View>
      </View>
    </View>
  );
}

function FieldLabel({ text }: { text: string }) {
  return (
    <Text
      variant="caption"
      color="onSurfaceVariant"
      maxFontSizeMultiplier={1.3}
      style={styles.label}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, paddingTop: spacing.md },
  label: { paddingHorizontal: spacing.screen },
  textField: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
