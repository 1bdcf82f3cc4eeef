import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import {
  DRAFT_DIRECTORY,
  getPhotoPath,
  getThumbnailPath,
  LIBRARY_DIRECTORY,
} from '../domain/photos/photoPaths';
import { useLocale } from '../hooks/useLocale';
import { useServices, useVisitState } from '../providers/AppContextProvider';
import { useTheme } from '../providers/ThemeProvider';
import { layout } from '../styles/layout';
import Icon from './Icon';

/** Shows a photo's thumbnail, or the whole photo with `isFullSize`. */
export default function PhotoImage({ photoId, isDraft = false, isFullSize = false, style }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { fileStorage } = useServices();
  const getPath = isFullSize ? getPhotoPath : getThumbnailPath;
  const path = getPath(photoId, isDraft ? DRAFT_DIRECTORY : LIBRARY_DIRECTORY);

  // A restore can replace a missing file, so a failure lasts only until the visits change.
  const loadKey = `${path}:${useVisitState((visits) => visits.revision)}`;
  const [failedLoadKey, setFailedLoadKey] = useState(null);
  const placeholderStyle = { backgroundColor: colors.surfaceSelected };

  if (failedLoadKey === loadKey) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('photos.missing')}
        style={[layout.centered, placeholderStyle, style]}
      >
        <Icon name="image-outline" size={28} color="textSecondary" />
      </View>
    );
  }

  return (
    <Image
      testID="photo"
      source={{ uri: fileStorage.getFileUri(path) }}
      recyclingKey={path}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      contentFit={isFullSize ? 'contain' : 'cover'}
      onError={() => setFailedLoadKey(loadKey)}
      style={[!isFullSize && placeholderStyle, style]}
    />
  );
}
