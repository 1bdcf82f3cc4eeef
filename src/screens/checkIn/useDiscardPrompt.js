import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { discardDraft } from '../../actions/drafts';
import { useAppContext } from '../../providers/AppContextProvider';

/** Blocks leaving a form that has unsaved changes, and returns the props of its ConfirmSheet. */
export function useDiscardPrompt({ hasChanges, status }) {
  const context = useAppContext();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges && status !== 'saved', ({ data }) => {
    if (status === 'saving') return;
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function confirmDiscard() {
    discardDraft(context);
    navigation.dispatch(blockedAction);
  }

  return {
    isVisible: blockedAction !== null,
    onConfirm: confirmDiscard,
    onCancel: () => setBlockedAction(null),
  };
}
