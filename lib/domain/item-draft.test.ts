import { createItemDraft, type DraftEdit, reduceItemDraft } from './item-draft';

function buildItems(exerciseIds: string[]) {
  return exerciseIds.map((exerciseId) => ({ exerciseId, reps: 10, rounds: 1 }));
}

function applyEdits(exerciseIds: string[], ...edits: DraftEdit[]): string[] {
  const draft = edits.reduce(reduceItemDraft, createItemDraft(buildItems(exerciseIds)));
  return draft.rows.map(({ item }) => item.exerciseId);
}

describe('reduceItemDraft', () => {
  it('moves a row to toIndex', () => {
    const edit: DraftEdit = { type: 'move', fromIndex: 0, toIndex: 2 };

    expect(applyEdits(['a', 'b', 'c'], edit)).toEqual(['b', 'c', 'a']);
  });

  it('ignores a toIndex outside the list', () => {
    expect(applyEdits(['a', 'b'], { type: 'move', fromIndex: 0, toIndex: -1 })).toEqual(['a', 'b']);
  });

  it('removes one of two rows with the same exercise', () => {
    expect(applyEdits(['a', 'b', 'a'], { type: 'remove', key: 'row-2' })).toEqual(['a', 'b']);
  });

  it('restores consecutive removals to their indexes', () => {
    const exerciseIds = applyEdits(
      ['a', 'b', 'c'],
      { type: 'remove', key: 'row-0' },
      { type: 'remove', key: 'row-2' },
      { type: 'undoRemoval' },
      { type: 'undoRemoval' },
    );

    expect(exerciseIds).toEqual(['a', 'b', 'c']);
  });

  it('adds no row beyond 40', () => {
    const edit: DraftEdit = { type: 'add', items: buildItems(['b', 'c']) };

    expect(applyEdits(Array(39).fill('a'), edit)).toHaveLength(40);
  });

  it('cannot exceed 40 rows by undoing a removal after an addition', () => {
    const exerciseIds = applyEdits(
      Array(40).fill('a'),
      { type: 'remove', key: 'row-0' },
      { type: 'add', items: buildItems(['b']) },
      { type: 'undoRemoval' },
    );

    expect(exerciseIds).toHaveLength(40);
  });
});
