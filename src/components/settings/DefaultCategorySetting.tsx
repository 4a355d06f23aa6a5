import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES } from '../../services/search/category';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { SettingRow } from './SettingRow';
import { useSettingEditor } from './useSettingEditor';

export function DefaultCategorySetting() {
  const { t } = useTranslation(['settings', 'common']);
  const editor = useSettingEditor('defaultCategory');
  return (
    <>
      <SettingRow
        icon="filter-variant"
        label={t('category.label')}
        value={t(`common:category.${editor.value}`)}
        onPress={editor.openDialog}
      />
      {editor.isDialogOpen && (
        <Dialog title={t('category.title')} onCancel={editor.closeDialog}>
          <View role="radiogroup">
            {CATEGORIES.map((category) => (
              <Touchable
                key={category}
                role="radio"
                aria-label={t(`common:category.${category}`)}
                aria-checked={category === editor.value}
                onPress={() => editor.saveValue(category)}
                style={styles.option}
              >
                <View style={styles.optionText}>
                  <Text variant="label">{t(`common:category.${category}`)}</Text>
                  <Text variant="caption" color="onSurfaceVariant">
                    {t(`category.hint.${category}`)}
                  </Text>
                </View>
                {category === editor.value ? (
                  <Icon name="radiobox-marked" color="primary" />
                ) : (
                  <Icon name="radiobox-blank" color="onSurfaceVariant" />
                )}
              </Touchable>
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  optionText: { flex: 1 },
});
