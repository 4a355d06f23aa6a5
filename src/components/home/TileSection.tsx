import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { radii, sizes, spacing } from '../ui/theme';
import { Touchable, type TouchableProps } from '../ui/Touchable';

export const TILE_COUNT = 3;

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: ReactNode;
}

/** A titled row of up to TILE_COUNT tiles. */
export function TileSection({ title, action, children }: SectionProps) {
  return (
    <View>
      <Row style={styles.heading}>
        <Text variant="label" role="heading">
          {title}
        </Text>
        {action}
      </Row>
      <View style={styles.tiles}>{children}</View>
    </View>
  );
}

interface TileProps extends TouchableProps {
  caption: string;
  /** The picture, which should fill its parent. */
  children: ReactNode;
}

export function Tile({ caption, children, ...touchableProps }: TileProps) {
  return (
    <Touchable style={styles.tile} {...touchableProps}>
      <View style={styles.picture}>{children}</View>
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the action's padding, so its text ends at the screen margin.
  heading: { minHeight: sizes.touchTarget, marginRight: -spacing.md },
  tiles: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  tile: { width: `${100 / TILE_COUNT}%`, gap: spacing.xs, paddingHorizontal: spacing.xs },
  picture: { aspectRatio: 1.7, overflow: 'hidden', borderRadius: radii.thumbnail },
});
