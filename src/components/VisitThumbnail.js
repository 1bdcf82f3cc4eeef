import { View } from 'react-native';
import { useTheme } from '../providers/ThemeProvider';
import { layout } from '../styles/layout';
import EarnedStamp from './EarnedStamp';
import PhotoImage from './PhotoImage';

/** A visit's first photo, or its store's stamp when `photoId` is null. */
export default function VisitThumbnail({ photoId, store, stampSize, style }) {
  const { colors } = useTheme();
  if (photoId) return <PhotoImage photoId={photoId} style={style} />;
  return (
    <View style={[layout.centered, { backgroundColor: colors.stampBackdrop }, style]}>
      <EarnedStamp store={store} size={stampSize} />
    </View>
  );
}
