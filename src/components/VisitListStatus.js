import EmptyCard from './EmptyCard';
import QueryFailure from './QueryFailure';
import Skeleton from './Skeleton';
import { VISIT_ROW_HEIGHT } from './VisitRow';

/** The failed, loading or empty state of a list of VisitRows. */
export default function VisitListStatus({ visits, hasFailed, onRetry, emptyText }) {
  if (hasFailed) return <QueryFailure onRetry={onRetry} />;
  if (!visits) return <Skeleton height={VISIT_ROW_HEIGHT} />;
  return visits.length === 0 ? <EmptyCard text={emptyText} /> : null;
}
