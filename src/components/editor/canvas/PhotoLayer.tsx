import { FilterMode, Group, Image, MipmapMode, Rect } from '@shopify/react-native-skia';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { composeMatrices, type Matrix } from '../../../services/images/geometry/matrix';
import { getViewportMatrix, type Viewport } from '../../../services/images/geometry/viewport';
import type { DisplayImage } from './useDisplayImage';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

interface Props {
  displayImage: DisplayImage;
  photoMatrix: DerivedValue<Matrix>;
  viewport: DerivedValue<Viewport>;
}

/** Skia draws the photo because Android drops the perspective terms of a view's transform. */
export function PhotoLayer({ displayImage, photoMatrix, viewport }: Props) {
  const { image, size, backdropColor } = displayImage;
  const matrix = useDerivedValue<number[]>(() =>
    composeMatrices([photoMatrix.get(), getViewportMatrix(viewport.get())]),
  );
  return (
    <Group matrix={matrix}>
      {backdropColor && <Rect x={0} y={0} {...size} color={backdropColor} />}
      <Image image={image} x={0} y={0} {...size} fit="fill" sampling={SAMPLING} />
    </Group>
  );
}
