import { useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../providers/ThemeProvider';

const ARC_RADII = [36, 27, 18, 9];
const WAVE_RADIUS = ARC_RADII[0];
const ROW_HEIGHT = WAVE_RADIUS / 2;

function buildRowPath(rowIndex, width) {
  const y = rowIndex * ROW_HEIGHT;
  const arcs = [];
  for (let x = (rowIndex % 2) * WAVE_RADIUS; x < width + WAVE_RADIUS; x += 2 * WAVE_RADIUS) {
    for (const radius of ARC_RADII) {
      arcs.push(`M${x - radius} ${y}a${radius} ${radius} 0 0 1 ${2 * radius} 0`);
    }
  }
  return arcs.join('');
}

/** The traditional seigaiha pattern: each row of arcs covers the lower part of the row above. */
export default function WavePattern({ height }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const rowCount = Math.ceil((height + WAVE_RADIUS) / ROW_HEIGHT);
  return (
    <Svg width={width} height={height} aria-hidden>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Path
          key={rowIndex}
          d={buildRowPath(rowIndex, width)}
          fill={colors.surfaceSelected}
          stroke={colors.background}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}
