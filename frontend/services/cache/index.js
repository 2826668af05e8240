export { isWithdrawn, keptOffline, PRIORITY, queryClient } from './client';
export { isBelow, onCached, putCached, refresh, updateCached } from './freshness';
export { changeItems, listItems, pagedList } from './lists';
