import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../providers/ThemeProvider';

// Narrower than this, a started bar would not be a full dot.
const MIN_VISIBLE_FRACTION = 0.025;

/** Decorative: the caller shows and labels the figures. */
export default function ProgressBar({
  fraction,
  color = 'visited',
  trackColor = 'surfaceMuted',
  height = 8,
}) {
  const { colors } = useTheme();
  const width = `${Math.max(fraction, MIN_VISIBLE_FRACTION) * 100}%`;
  return (
    <Svg width="100%" height={height} aria-hidden>
      <Rect width="100%" height={height} rx={height / 2} fill={colors[trackColor]} />
      {fraction > 0 && <Rect width={width} height={height} rx={height / 2} fill={colors[color]} />}
    </Svg>
  );
}
