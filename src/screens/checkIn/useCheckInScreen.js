import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { reportError } from '../../actions/diagnostics';
import { persistDraft } from '../../actions/drafts';
import { saveCheckIn } from '../../actions/saveCheckIn';
import { saveVisit } from '../../actions/saveVisit';
import { getVisitErrors } from '../../domain/visits/visitSchema';
import { useAppContext } from '../../providers/AppContextProvider';
import { useDiscardPrompt } from './useDiscardPrompt';
import { useDraftPhotos } from './useDraftPhotos';

/** `status` is `editing`, `saving`, `failed` or `saved`. */
export function useCheckInScreen({ draft: routeDraft, isRestored = false }) {
  const context = useAppContext();
  const navigation = useNavigation();
  // A double tap on Check in navigates twice, which replaces the route's draft.
  const [initialDraft] = useState(routeDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [status, setStatus] = useState('editing');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  // The second tap of a double tap can arrive before the next render.
  const isSaveStartedRef = useRef(false);

  const photoControls = useDraftPhotos({ draft, setDraft, isRestored });
  const hasChanges = isRestored || draft !== initialDraft || photoControls.isAdding;
  const discardPrompt = useDiscardPrompt({ hasChanges, status });
  const getErrors = () => getVisitErrors(draft, context.services.clock.getNow());

  useEffect(() => {
    if (!isSaveStartedRef.current) persistDraft(context, hasChanges ? draft : null);
  }, [context, draft, hasChanges]);

  // Navigates in an effect, after the discard prompt has stopped blocking navigation.
  useEffect(() => {
    if (status !== 'saved') return;
    if (initialDraft.isNew) navigation.popTo('StoreDetail', { storeId: initialDraft.storeId });
    else navigation.goBack();
  }, [status, navigation, initialDraft]);

  async function saveDraft() {
    isSaveStartedRef.current = true;
    setStatus('saving');
    try {
      await (draft.isNew ? saveCheckIn(context, draft) : saveVisit(context, draft));
      setStatus('saved');
    } catch (error) {
      reportError(context, 'visit_save_failed', error);
      isSaveStartedRef.current = false;
      setStatus('failed');
    }
  }

  /** Starts the save if the draft is valid, and returns its errors. */
  function submitDraft() {
    Keyboard.dismiss();
    setWasSubmitted(true);
    const errors = getErrors();
    if (Object.keys(errors).length === 0 && !isSaveStartedRef.current) saveDraft();
    return errors;
  }

  return {
    draft,
    status,
    errors: wasSubmitted ? getErrors() : {},
    updateDraft: (changes) => setDraft((previous) => ({ ...previous, ...changes })),
    submitDraft,
    photoControls,
    discardPrompt,
  };
}
