import { useMemo, useState } from 'react';

/** Filters the preview's rows. The filter lapses when no row has its status, or revision changes. */
export function useRowFilter(preview, revision) {
  const [filter, setFilter] = useState(null);
  const isActive =
    filter?.revision === revision && preview?.rowCounts[filter.status] > 0;
  const selectedStatus = isActive ? filter.status : null;
  const rows = useMemo(
    () =>
      (preview?.rows ?? []).filter(
        row => !selectedStatus || row.status === selectedStatus,
      ),
    [preview, selectedStatus],
  );
  return {
    rows,
    selectedStatus,
    selectStatus: status => setFilter({ status, revision }),
  };
}
