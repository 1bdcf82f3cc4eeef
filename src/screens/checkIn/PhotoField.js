import { StyleSheet, View } from 'react-native';
import GridRow from '../../components/GridRow';
import Notice from '../../components/Notice';
import TextButton from '../../components/TextButton';
import { MAX_PHOTO_COUNT } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { splitIntoRows } from '../../domain/collections/splitIntoRows';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { useLocale } from '../../hooks/useLocale';
import AddPhotoTile from './AddPhotoTile';
import DraftPhotoTile from './DraftPhotoTile';
import Field from './Field';

const PERMISSION_ERROR_CODES = ['camera_denied', 'library_denied'];

function PhotoErrorNotice({ error }) {
  const { t, formatError } = useLocale();
  const [openSettings] = useBusyAction('link_failed', ({ services }) =>
    services.urlLauncher.openAppSettings()
  );
  return (
    <Notice text={formatError(error, 'failures.photo_failed')}>
      {PERMISSION_ERROR_CODES.includes(error.code) && (
        <TextButton label={t('photos.openSettings')} color="danger" onPress={openSettings} />
      )}
    </Notice>
  );
}

export default function PhotoField({
  photos,
  isAdding,
  error,
  offeredDate,
  onTakePhoto,
  onPickPhotos,
  onRemove,
  onAcceptDate,
}) {
  const { t, formatDate } = useLocale();
  const isSmallScreen = useIsSmallScreen();

  const tiles = photos.map((photo, index) => (
    <DraftPhotoTile key={photo.id} photo={photo} number={index + 1} onRemove={onRemove} />
  ));
  if (photos.length < MAX_PHOTO_COUNT && isAdding) {
    tiles.push(<AddPhotoTile isBusy label={t('photos.adding')} />);
  } else if (photos.length < MAX_PHOTO_COUNT) {
    tiles.push(
      <AddPhotoTile icon="camera-outline" label={t('photos.camera')} onPress={onTakePhoto} />,
      <AddPhotoTile icon="images-outline" label={t('photos.library')} onPress={onPickPhotos} />
    );
  }

  // Three photos and the two buttons make five tiles, which fit one row except on a small screen.
  const columnCount = isSmallScreen ? MAX_PHOTO_COUNT : Math.max(tiles.length, MAX_PHOTO_COUNT);

  return (
    <Field title={t('photos.title')} note={`${photos.length}/${MAX_PHOTO_COUNT}`}>
      <View style={styles.content}>
        {splitIntoRows(tiles, columnCount).map((row, index) => (
          <GridRow key={index} items={row} columnCount={columnCount} renderItem={(tile) => tile} />
        ))}
        {error && <PhotoErrorNotice error={error} />}
        {offeredDate && (
          <Notice
            tone="neutral"
            icon="calendar-outline"
            text={t('photos.takenOn', { date: formatDate(offeredDate, 'dateTime') })}
          >
            <TextButton label={t('photos.useDate')} onPress={onAcceptDate} />
          </Notice>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
