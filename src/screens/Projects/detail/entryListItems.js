/** Flattens the result of selectProjectMonths into the items of a virtualized list. */
export function createEntryListItems(months) {
  return months.flatMap(({ monthKey, entries, totals }) => [
    { type: 'heading', id: monthKey, totals },
    ...entries.map((entry, index) => ({
      type: 'entry',
      id: entry.id,
      entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ]);
}
