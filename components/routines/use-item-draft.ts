import { type Dispatch, useMemo, useReducer } from 'react';

import {
  createItemDraft,
  type DraftEdit,
  type ItemDraft,
  reduceItemDraft,
} from '@/lib/domain/item-draft';
import type { PlanItem } from '@/lib/domain/plan';

export interface ItemDraftState extends ItemDraft {
  items: PlanItem[];
  applyEdit: Dispatch<DraftEdit>;
}

export function useItemDraft(initialItems: readonly PlanItem[]): ItemDraftState {
  const [draft, applyEdit] = useReducer(reduceItemDraft, initialItems, createItemDraft);
  const items = useMemo(() => draft.rows.map(({ item }) => item), [draft.rows]);
  return { ...draft, items, applyEdit };
}
