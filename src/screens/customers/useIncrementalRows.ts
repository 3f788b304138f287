import { useState } from 'react';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 20;

/** Shows the first rows of a section that is not virtualised. `showMore` is null once all are shown. */
export function useIncrementalRows<Row>(rows: Row[]): { visibleRows: Row[]; showMore: (() => void) | null } {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return {
    visibleRows: rows.slice(0, rowCount),
    showMore: rows.length > rowCount ? () => setRowCount(rowCount + ADDED_ROW_COUNT) : null,
  };
}
