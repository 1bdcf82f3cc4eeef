import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { deleteVisit } from '../../actions/deleteVisit';
import { showToast } from '../../components/ToastHost';
import { listVisitPhotos } from '../../database/photoRepository';
import { getVisit } from '../../database/visitRepository';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useLocale } from '../../hooks/useLocale';
import { useVisitQuery } from '../../hooks/useVisitQuery';

async function getVisitWithPhotos(connection, visitId) {
  const visit = await getVisit(connection, visitId);
  return visit && { ...visit, photos: await listVisitPhotos(connection, visitId) };
}

export function useVisitDetailScreen(visitId) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const {
    data: visit,
    hasFailed,
    retryQuery,
  } = useVisitQuery(
    useCallback((connection) => getVisitWithPhotos(connection, visitId), [visitId])
  );

  // The visit was deleted, either here or on a second Visit detail screen higher in the stack.
  useEffect(() => {
    if (visit === null) navigation.goBack();
  }, [visit, navigation]);

  const [confirmDeletion] = useBusyAction('visit_delete_failed', async (context) => {
    setIsPromptVisible(false);
    await deleteVisit(context, visit);
    showToast('success', t('visit.deleted'));
  });

  return {
    visit,
    hasFailed,
    retryQuery,
    editVisit: () => navigation.navigate('CheckIn', { draft: { ...visit, isNew: false } }),
    requestDeletion: () => setIsPromptVisible(true),
    deletionPrompt: {
      isVisible: isPromptVisible,
      onConfirm: confirmDeletion,
      onCancel: () => setIsPromptVisible(false),
    },
  };
}
