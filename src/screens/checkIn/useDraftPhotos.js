import { useEffect, useEffectEvent, useState } from 'react';
import { reportError } from '../../actions/diagnostics';
import { createDraftPhoto, persistDraft } from '../../actions/drafts';
import { MAX_PHOTO_COUNT } from '../../constants/limits';
import { findPhotoDate } from '../../domain/photos/findPhotoDate';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useAppContext } from '../../providers/AppContextProvider';

export function useDraftPhotos({ draft, setDraft, isRestored }) {
  const context = useAppContext();
  const { clock, photoPicker } = context.services;
  const [error, setError] = useState(null);
  const remainingCount = MAX_PHOTO_COUNT - draft.photos.length;
  const offeredDate = findPhotoDate(draft, clock.getNow());

  function updatePhotos(getPhotos) {
    setDraft((previous) => ({ ...previous, photos: getPhotos(previous.photos) }));
  }

  function showError(photoError) {
    reportError(context, 'photo_failed', photoError);
    setError(photoError);
  }

  async function addPhoto({ uri, takenAt }) {
    const photo = await createDraftPhoto(context, uri);
    updatePhotos((photos) => [...photos, { ...photo, takenAt }]);
  }

  const [addPhotos, isAdding] = useExclusiveAction(async (openPicker) => {
    setError(null);
    try {
      // Android can destroy the activity while the picker is open.
      await persistDraft(context, draft);
      const pickedPhotos = await openPicker();
      // One at a time: a decoded photo can take 200 MB.
      for (const pickedPhoto of pickedPhotos.slice(0, remainingCount)) {
        await addPhoto(pickedPhoto).catch(showError);
      }
    } catch (pickerError) {
      showError(pickerError);
    }
  });

  const recoverPendingPhotos = useEffectEvent(() =>
    addPhotos(() => photoPicker.getPendingPhotos())
  );
  useEffect(() => {
    if (isRestored) recoverPendingPhotos();
  }, [isRestored]);

  return {
    isAdding,
    error,
    offeredDate,
    onTakePhoto: () => addPhotos(() => photoPicker.takePhoto()),
    onPickPhotos: () => addPhotos(() => photoPicker.pickPhotos(remainingCount)),
    onRemove: (photoId) => updatePhotos((photos) => photos.filter(({ id }) => id !== photoId)),
    onAcceptDate: () => setDraft((previous) => ({ ...previous, visitedAt: offeredDate })),
  };
}
