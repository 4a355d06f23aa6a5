import { useState } from 'react';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Copies a UI-thread value into React state. It re-renders its caller during gestures, so only
 * small leaf components use it.
 */
export function useMirroredValue<Value>(source: DerivedValue<Value>, initialValue: Value): Value {
  const [value, setValue] = useState(initialValue);
  useAnimatedReaction(
    () => source.get(),
    (currentValue) => scheduleOnRN(setValue, currentValue),
  );
  return value;
}
