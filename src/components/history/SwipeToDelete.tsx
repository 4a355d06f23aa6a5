import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useAppTheme } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface Props {
  onDelete: () => void;
  /** `isSwiped` is true from the start of a swipe until the row closes again. */
  children: (isSwiped: boolean) => ReactNode;
}

/** A swipe to the left reveals a Delete button behind `children`. */
export function SwipeToDelete({ onDelete, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isSwiped, setIsSwiped] = useState(false);

  const renderDeleteButton = () => (
    <Touchable
      aria-label={t('delete')}
      aria-hidden={!isSwiped}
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
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      childrenContainerStyle={{ backgroundColor: colors.background }}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  deleteButton: { width: 88, alignItems: 'center', justifyContent: 'center' },
});
