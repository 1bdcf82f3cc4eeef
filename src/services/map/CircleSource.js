import { CircleLayer, ShapeSource } from '@rnmapbox/maps';
import { memo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { useTheme } from '../../providers/ThemeProvider';

// Android measures the hitbox in physical pixels, and iOS in points.
const HITBOX_SIZE =
  Platform.OS === 'android'
    ? PixelRatio.getPixelSizeForLayoutSize(MIN_TARGET_SIZE)
    : MIN_TARGET_SIZE;
const HITBOX = { width: HITBOX_SIZE, height: HITBOX_SIZE };

/** Renames the paint properties of the style specification: `circle-color` to `circleColor`. */
function toLayerStyle(paint) {
  return Object.fromEntries(
    Object.entries(paint).map(([name, value]) => [
      name.replace(/-(\w)/g, (match, letter) => letter.toUpperCase()),
      value,
    ])
  );
}

function CircleSource({ id, shape, getLayers, onPress }) {
  const { colors } = useTheme();
  return (
    <ShapeSource id={id} shape={shape} hitbox={HITBOX} onPress={onPress}>
      {getLayers(colors).map((layer) => (
        <CircleLayer
          key={layer.id}
          id={layer.id}
          filter={layer.filter}
          style={toLayerStyle(layer.paint)}
        />
      ))}
    </ShapeSource>
  );
}

// ShapeSource converts its whole shape to JSON on each render.
export default memo(CircleSource);
