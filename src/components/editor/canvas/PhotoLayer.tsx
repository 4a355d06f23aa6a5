import { FilterMode, Group, ImageShader, MipmapMode, Rect } from '@shopify/react-native-skia';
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
  const bounds = { x: 0, y: 0, ...size };
  const matrix = useDerivedValue<number[]>(() =>
    composeMatrices([photoMatrix.get(), getViewportMatrix(viewport.get())]),
  );
  return (
    <Group matrix={matrix}>
      {backdropColor && <Rect rect={bounds} color={backdropColor} />}
      {/* <Image> ignores mipmaps, without which small text breaks up when zoomed out. */}
      <Rect rect={bounds}>
        <ImageShader
          image={image}
          rect={bounds}
          fit="fill"
          tx="clamp"
          ty="clamp"
          sampling={SAMPLING}
        />
      </Rect>
    </Group>
  );
}
