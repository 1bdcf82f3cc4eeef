export function isOpen(store) {
  return store?.status === 'open';
}

export const VISIT_FILTERS = ['all', 'unvisited', 'visited'];

export function matchesVisitFilter(visitFilter, isVisited) {
  return visitFilter === 'all' || isVisited === (visitFilter === 'visited');
}
