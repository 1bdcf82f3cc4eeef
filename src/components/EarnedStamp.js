import { useStoreStatistics } from '../hooks/useCatalog';
import StoreStamp from './StoreStamp';

/** The stamp of a visited store, and nothing for an unvisited one. */
export default function EarnedStamp({ store, size }) {
  const statistics = useStoreStatistics(store.id);
  if (!statistics) return null;
  return <StoreStamp store={store} firstVisitedAt={statistics.firstVisitedAt} size={size} />;
}
