import { buildRoutine } from '@/test/builders';

import { createCopyName, routineNameSchema, sortRoutines } from './routine';

describe('routineNameSchema', () => {
  it('trims the name', () => {
    expect(routineNameSchema.parse('  Legs ')).toBe('Legs');
  });

  it.each(['', '   ', 'x'.repeat(41)])('rejects "%s"', (name) => {
    expect(routineNameSchema.safeParse(name).success).toBe(false);
  });
});

describe('createCopyName', () => {
  it('numbers a second copy', () => {
    expect(createCopyName('Legs', ['Legs', 'Legs copy'])).toBe('Legs copy 2');
  });

  it('shortens a long name to fit 40 characters', () => {
    expect(createCopyName('x'.repeat(40), [])).toBe(`${'x'.repeat(35)} copy`);
  });
});

describe('sortRoutines', () => {
  it('puts the most recently saved routine first', () => {
    const routines = [
      buildRoutine({ name: 'Edited', updatedAt: '2027-01-05T00:00:00.000Z' }),
      buildRoutine({ name: 'Untouched', updatedAt: '2027-01-02T00:00:00.000Z' }),
    ];

    expect(sortRoutines(routines).map(({ name }) => name)).toEqual(['Edited', 'Untouched']);
  });
});
