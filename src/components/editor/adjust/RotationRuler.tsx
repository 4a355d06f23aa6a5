import { selectionAsync } from 'expo-haptics';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  MAX_FINE_ROTATION_DEG,
  snapFineRotation,
} from '../../../services/images/geometry/fineRotation';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useMirroredValue } from '../useMirroredValue';
import { POINTS_PER_DEGREE, RulerTicks } from './RulerTicks';

const ADJUSTABLE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  angleDeg: SharedValue<number>;
  isDragging: SharedValue<boolean>;
}

export function RotationRuler({ angleDeg, isDragging }: Props) {
  const startAngleDeg = useSharedValue(0);
  const pan = Gesture.Pan()
    .withTestId('ruler-pan')
    .minDistance(0)
    .onBegin(() => {
      startAngleDeg.set(angleDeg.get());
      isDragging.set(true);
    })
    .onUpdate(({ translationX }) => {
      const nextAngleDeg = snapFineRotation(startAngleDeg.get() - translationX / POINTS_PER_DEGREE);
      if (nextAngleDeg === 0 && angleDeg.get() !== 0) scheduleOnRN(selectionAsync);
      angleDeg.set(nextAngleDeg);
    })
    .onFinalize(() => isDragging.set(false));

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <AngleReadout angleDeg={angleDeg}>
          <RulerTicks angleDeg={angleDeg} />
        </AngleReadout>
      </View>
    </GestureDetector>
  );
}

function formatAngle(angleDeg: number): string {
  if (angleDeg === 0) return '0°';
  return `${angleDeg > 0 ? '+' : '−'}${Math.abs(angleDeg).toFixed(1)}°`;
}

/** Presents the angle as text, and to screen readers as an adjustable control. */
function AngleReadout({ angleDeg, children }: PropsWithChildren<Pick<Props, 'angleDeg'>>) {
  const { t } = useTranslation('editor');
  const currentDeg = useMirroredValue(angleDeg, 0);

  function stepAngle({ nativeEvent }: AccessibilityActionEvent): void {
    angleDeg.set(snapFineRotation(currentDeg + (nativeEvent.actionName === 'increment' ? 1 : -1)));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('adjust.fineRotation')}
      aria-valuemin={-MAX_FINE_ROTATION_DEG}
      aria-valuemax={MAX_FINE_ROTATION_DEG}
      // The native accessibility value is an integer.
      aria-valuenow={Math.round(currentDeg)}
      aria-valuetext={formatAngle(currentDeg)}
      accessibilityActions={ADJUSTABLE_ACTIONS}
      onAccessibilityAction={stepAngle}
      style={styles.readout}
    >
      <Text variant="label" hasTabularFigures maxFontSizeMultiplier={1.3}>
        {formatAngle(currentDeg)}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.md },
});
