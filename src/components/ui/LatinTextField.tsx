import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { isLatinText, MAX_TEXT_LENGTH } from '../../services/latinText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { radii, sizes, spacing, typography, useAppTheme } from './theme';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** Read by screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A single-line field with a clear button. It shows the Latin-only message for other scripts. */
export function LatinTextField({ label, value, onChangeText, ...inputProps }: Props) {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isValid = isLatinText(value);
  const validBorderColor = isFocused ? colors.onSurfaceVariant : colors.surfaceVariant;
  const borderColor = isValid ? validBorderColor : colors.error;

  return (
    <View style={styles.container}>
      <View style={[styles.field, { backgroundColor: colors.surfaceVariant, borderColor }]}>
        <Icon name="format-text" size={20} color="onSurfaceVariant" />
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          maxLength={MAX_TEXT_LENGTH}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="done"
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.5}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          style={[styles.input, { color: colors.onSurface }]}
          {...inputProps}
        />
        {value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('clearText')}
            color="onSurfaceVariant"
            size={18}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
      {!isValid && (
        <Text variant="caption" color="error" role="alert" aria-live="polite">
          {t('latinOnly')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  field: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  // No `lineHeight`: iOS draws single-line input text off-center with one.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
