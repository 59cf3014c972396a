import { ITEM_COUNT_RANGE, type PlanItem } from './plan';

/** An exercise can appear twice and a PlanItem has no id, so each row gets a key. */
export interface DraftRow {
  key: string;
  item: PlanItem;
}

/** The unsaved items of a routine or a plan day. */
export interface ItemDraft {
  rows: DraftRow[];
  createdRowCount: number;
  /** The removals since the last other edit, oldest first. */
  removals: { row: DraftRow; index: number }[];
}

export type DraftEdit =
  | { type: 'add'; items: readonly PlanItem[] }
  | { type: 'update'; key: string; item: PlanItem }
  | { type: 'move'; fromIndex: number; toIndex: number }
  | { type: 'remove'; key: string }
  | { type: 'undoRemoval' };

function insertRow(rows: readonly DraftRow[], row: DraftRow, index: number): DraftRow[] {
  return [...rows.slice(0, index), row, ...rows.slice(index)];
}

function addItems(draft: ItemDraft, items: readonly PlanItem[]): ItemDraft {
  const addedRows = items
    .slice(0, ITEM_COUNT_RANGE.max - draft.rows.length)
    .map((item, index) => ({ key: `row-${draft.createdRowCount + index}`, item }));
  return {
    rows: [...draft.rows, ...addedRows],
    createdRowCount: draft.createdRowCount + addedRows.length,
    removals: [],
  };
}

export function createItemDraft(items: readonly PlanItem[]): ItemDraft {
  return addItems({ rows: [], createdRowCount: 0, removals: [] }, items);
}

export function reduceItemDraft(draft: ItemDraft, edit: DraftEdit): ItemDraft {
  const { rows, removals } = draft;
  switch (edit.type) {
    case 'add':
      return addItems(draft, edit.items);
    case 'update': {
      const { key, item } = edit;
      const updatedRows = rows.map((row) => (row.key === key ? { key, item } : row));
      return { ...draft, rows: updatedRows, removals: [] };
    }
    case 'move': {
      const { fromIndex, toIndex } = edit;
      if (toIndex === fromIndex || toIndex < 0 || toIndex >= rows.length) return draft;
      const otherRows = rows.filter((_, index) => index !== fromIndex);
      return { ...draft, rows: insertRow(otherRows, rows[fromIndex], toIndex), removals: [] };
    }
    case 'remove': {
      const index = rows.findIndex(({ key }) => key === edit.key);
      if (index === -1) return draft;
      return {
        ...draft,
        rows: rows.filter(({ key }) => key !== edit.key),
        removals: [...removals, { row: rows[index], index }],
      };
    }
    case 'undoRemoval': {
      const removal = removals.at(-1);
      if (!removal) return draft;
      return {
        ...draft,
        rows: insertRow(rows, removal.row, removal.index),
        removals: removals.slice(0, -1),
      };
    }
  }
}
