import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import AppText from '../../components/AppText';
import NavigationButton from '../../components/NavigationButton';
import { MIN_TARGET_SIZE, SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { layout } from '../../styles/layout';

const BAR_HEIGHT = MIN_TARGET_SIZE + 2 * SPACING.sm;
const FADE_DURATION_MS = 150;

/** Floats over the cover, and becomes an opaque title bar once the cover has scrolled away. */
export default function StoreTopBar({ title, isOpaque }) {
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top;
  const colorStyle = { backgroundColor: colors.background, borderColor: colors.border };
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));

  return (
    <View style={[styles.bar, { height: paddingTop + BAR_HEIGHT, paddingTop }]}>
      {/* The gradient keeps the status bar legible over any photo. */}
      <View style={[layout.overlay, styles.layer]}>
        <Svg width="100%" height={paddingTop * 1.6}>
          <Defs>
            <LinearGradient id="statusBarGradient" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.background} stopOpacity={0.8} />
              <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#statusBarGradient)" />
        </Svg>
      </View>
      <Animated.View
        style={[
          layout.overlay,
          styles.layer,
          styles.titleBar,
          colorStyle,
          { paddingTop },
          fadeStyle,
        ]}
      >
        {isOpaque && (
          <AppText variant="button" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </Animated.View>
      <NavigationButton type="back" isFloating={!isOpaque} style={styles.backButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  layer: { pointerEvents: 'none' },
  titleBar: {
    justifyContent: 'center',
    paddingLeft: SCREEN_MARGIN + MIN_TARGET_SIZE,
    paddingRight: SCREEN_MARGIN,
    borderBottomWidth: 1,
  },
  backButton: { marginLeft: SCREEN_MARGIN },
});
