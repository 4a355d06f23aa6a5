import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useAppTheme } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

/** A swipe to the left reveals a Delete button behind `children`. */
export function SwipeToDelete({ onDelete, children }: PropsWithChildren<{ onDelete: () => void }>) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);

  const renderDeleteButton = () => (
    <Touchable
      aria-label={t('delete')}
      aria-hidden={!isOpen}
      onPress={onDelete}
      style={[styles.deleteButton, { backgroundColor: colors.error }]}
    >
      <Icon name="trash-can-outline" size={24} color="onPrimary" />
      <Text variant="caption" color="onPrimary" maxFontSizeMultiplier={1.5}>
        {t('delete')}
      </Text>
    </Touchable>
  );

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      childrenContainerStyle={{ backgroundColor: colors.background }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  deleteButton: { width: 88, alignItems: 'center', justifyContent: 'center' },
});
