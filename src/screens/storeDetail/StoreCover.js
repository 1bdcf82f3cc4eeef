import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EarnedStamp from '../../components/EarnedStamp';
import Icon from '../../components/Icon';
import PhotoImage from '../../components/PhotoImage';
import { RADII, SCREEN_MARGIN } from '../../constants/theme';
import { useStoreStatistics } from '../../hooks/useCatalog';
import { useTheme } from '../../providers/ThemeProvider';
import { layout } from '../../styles/layout';
import WavePattern from './WavePattern';

const STAMP_SIZE = 96;
const PHOTO_HEIGHT = 180;
const PATTERN_HEIGHT = 124;

/** The latest photo or a pattern, with the store's stamp or the empty space for it. */
export default function StoreCover({ store, coverPhoto }) {
  const { colors } = useTheme();
  const isVisited = useStoreStatistics(store.id) !== undefined;
  const height = useSafeAreaInsets().top + (coverPhoto ? PHOTO_HEIGHT : PATTERN_HEIGHT);

  return (
    <View style={[styles.cover, { height }]}>
      {coverPhoto ? (
        <PhotoImage photoId={coverPhoto.id} style={layout.fill} />
      ) : (
        <WavePattern height={height} />
      )}
      <View style={[styles.roundedEdge, { backgroundColor: colors.background }]} />
      <View
        style={[
          styles.stamp,
          { backgroundColor: isVisited ? colors.stampSurface : colors.surface },
        ]}
      >
        {isVisited ? (
          <EarnedStamp store={store} size={STAMP_SIZE} />
        ) : (
          <View style={[layout.centered, styles.emptyStamp, { borderColor: colors.borderStrong }]}>
            <Icon name="cafe-outline" size={34} color="borderStrong" />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { marginHorizontal: -SCREEN_MARGIN },
  roundedEdge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -4,
    height: RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  stamp: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: -26,
    padding: 5,
    borderRadius: RADII.full,
  },
  emptyStamp: {
    width: STAMP_SIZE,
    height: STAMP_SIZE,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: STAMP_SIZE / 2,
  },
});
