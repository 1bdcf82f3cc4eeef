import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { createDraft } from '../actions/drafts';
import { useAppContext } from '../providers/AppContextProvider';

export function useStoreNavigation() {
  const context = useAppContext();
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openStoreDetail: (store) =>
        navigation.navigate('StoreDetail', { storeId: store.id }, { pop: true }),
      openCheckIn: (store) =>
        navigation.navigate('CheckIn', { draft: createDraft(context, { storeId: store.id }) }),
      openStoreList: (filters) => navigation.navigate('Search', { filters }),
      openPrefectureList: () => navigation.navigate('Search', { tab: 'prefectures' }),
    }),
    [context, navigation]
  );
}
