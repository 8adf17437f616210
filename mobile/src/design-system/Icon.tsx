import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './theme';
import { type Accent, type ColorName, RADII } from './tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The control or row that contains it carries the accessibility label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'textSecondary',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
});

const TILE_SIZES = {
  small: { width: 32, iconSize: 16, borderRadius: RADII.tile - 2 },
  medium: { width: 40, iconSize: 20, borderRadius: RADII.tile },
  large: { width: 64, iconSize: 30, borderRadius: RADII.card },
} as const;

interface IconTileProps {
  icon: IconName;
  accent?: Accent | 'warning' | 'error';
  size?: keyof typeof TILE_SIZES;
}

export function IconTile({
  icon,
  accent = 'primary',
  size = 'medium',
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { width, iconSize, borderRadius } = TILE_SIZES[size];
  const backgroundColor = colors[`${accent}Container`];
  return (
    <View style={[styles.tile, { width, height: width, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={iconSize} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
