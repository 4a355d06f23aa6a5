import { Group, Picture, type SkPicture } from '@shopify/react-native-skia';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { composeMatrices, type Matrix } from '../../../services/images/geometry/matrix';
import { getViewportMatrix, type Viewport } from '../../../services/images/geometry/viewport';

interface Props {
  picture: SkPicture;
  photoMatrix: DerivedValue<Matrix>;
  viewport: DerivedValue<Viewport>;
}

/** Skia draws the photo because Android drops the perspective terms of a view's transform. */
export function PhotoLayer({ picture, photoMatrix, viewport }: Props) {
  const matrix = useDerivedValue<number[]>(() =>
    composeMatrices([photoMatrix.get(), getViewportMatrix(viewport.get())]),
  );
  return (
    <Group matrix={matrix}>
      <Picture picture={picture} />
    </Group>
  );
}
