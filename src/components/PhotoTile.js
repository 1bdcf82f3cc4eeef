import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { RADII } from '../constants/theme';
import { useLocale } from '../hooks/useLocale';
import PhotoImage from './PhotoImage';
import Touchable from './Touchable';

/** The thumbnail of `photo`, which opens the viewer over all of `photos`. */
export default function PhotoTile({ photo, photos, aspectRatio = 1 }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const index = photos.indexOf(photo);
  return (
    <Touchable
      aria-label={t('photos.position', { number: index + 1, total: photos.length })}
      onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
    >
      <PhotoImage photoId={photo.id} style={[styles.image, { aspectRatio }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderRadius: RADII.photo },
});
