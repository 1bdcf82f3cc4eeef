import { StyleSheet, View } from 'react-native';
import IconBadge from '../../components/IconBadge';
import PhotoImage from '../../components/PhotoImage';
import Touchable from '../../components/Touchable';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';

export default function DraftPhotoTile({ photo, number, onRemove }) {
  const { t } = useLocale();
  return (
    <View>
      <PhotoImage photoId={photo.id} isDraft={photo.isDraft} style={styles.image} />
      <Touchable
        aria-label={t('photos.remove', { number })}
        onPress={() => onRemove(photo.id)}
        style={styles.removeButton}
      >
        <IconBadge name="close" size={26} color="onPhoto" backgroundColor="photoOverlay" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 1, borderRadius: RADII.photo },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
});
