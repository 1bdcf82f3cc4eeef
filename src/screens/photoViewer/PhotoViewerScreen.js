import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import NavigationButton from '../../components/NavigationButton';
import PhotoImage from '../../components/PhotoImage';
import { RADII, SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../providers/ThemeProvider';
import { layout } from '../../styles/layout';
import { usePhotoViewerScreen } from './usePhotoViewerScreen';

const INDEX_STEPS = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(INDEX_STEPS).map((name) => ({ name }));

export default function PhotoViewerScreen({ route }) {
  const { t, formatDate } = useLocale();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const viewport = useSafeAreaFrame();
  const { photos } = route.params;
  const { index, showPhoto, gesture, zoomStyle, pagerStyle, backdropStyle } = usePhotoViewerScreen(
    route.params,
    viewport
  );
  const overlayStyle = { backgroundColor: colors.photoOverlay };

  function handleAccessibilityAction({ nativeEvent }) {
    const nextIndex = index + INDEX_STEPS[nativeEvent.actionName];
    if (photos[nextIndex]) showPhoto(nextIndex);
  }

  // Only the current photo and its neighbours are mounted.
  function renderPage(photo, pageIndex) {
    if (Math.abs(pageIndex - index) > 1) return null;
    const isCurrent = pageIndex === index;
    const positionStyle = { left: pageIndex * viewport.width, width: viewport.width };
    return (
      <Animated.View
        key={photo.id}
        testID={isCurrent ? 'current-photo' : undefined}
        style={[styles.page, positionStyle, isCurrent && zoomStyle]}
      >
        <PhotoImage photoId={photo.id} isFullSize style={layout.fill} />
      </Animated.View>
    );
  }

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <Animated.View
        style={[layout.overlay, { backgroundColor: colors.photoBackground }, backdropStyle]}
      />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t('photos.position', { number: index + 1, total: photos.length })}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          style={layout.fill}
        >
          <Animated.View style={[styles.pager, pagerStyle]}>{photos.map(renderPage)}</Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.header, { top: insets.top + SPACING.sm }]}>
        <NavigationButton type="close" color="onPhoto" style={overlayStyle} />
        <View style={[styles.caption, overlayStyle]}>
          <AppText variant="secondaryStrong" color="onPhoto">
            {`${formatDate(photos[index].visitedAt, 'date')} · ${index + 1}/${photos.length}`}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  pager: { flex: 1, pointerEvents: 'none' },
  page: { position: 'absolute', top: 0, bottom: 0 },
  header: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  caption: { paddingHorizontal: 14, paddingVertical: SPACING.sm, borderRadius: RADII.full },
});
