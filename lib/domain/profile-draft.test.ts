import { DEFAULT_PROFILE_ANSWERS } from './profile';
import {
  createProfileDraft,
  createSubmission,
  getDraftErrors,
  setDraftUnits,
} from './profile-draft';

const DRAFT = createProfileDraft({ ...DEFAULT_PROFILE_ANSWERS, heightCm: 180 }, 80);

describe('setDraftUnits', () => {
  it('converts typed text', () => {
    expect(setDraftUnits({ ...DRAFT, weightText: '68,5' }, 'imperial').weightText).toBe('151');
  });

  it('restores the exact measurements after switching twice', () => {
    const { answers, weightKg } = createSubmission(
      setDraftUnits(setDraftUnits(DRAFT, 'imperial'), 'metric'),
    );

    expect([answers.heightCm, weightKg]).toEqual([180, 80]);
  });

  it('keeps an invalid weight as typed', () => {
    expect(setDraftUnits({ ...DRAFT, weightText: '9,3,5' }, 'imperial').weightText).toBe('9,3,5');
  });

  it('keeps a cleared height empty', () => {
    const clearedDraft = { ...DRAFT, heightInput: { ...DRAFT.heightInput, centimetres: '' } };

    expect(createSubmission(setDraftUnits(clearedDraft, 'imperial')).answers.heightCm).toBeNull();
  });
});

describe('getDraftErrors', () => {
  it('accepts empty measurements', () => {
    expect(getDraftErrors(createProfileDraft(DEFAULT_PROFILE_ANSWERS, null))).toEqual({});
  });
});
