import { type DumbbellInput, formatDumbbellInput, parseDumbbellInput } from './dumbbell-input';

function buildInput(overrides: Partial<DumbbellInput>): DumbbellInput {
  return {
    kind: 'adjustable',
    unit: 'kg',
    load: '',
    minLoad: '2',
    maxLoad: '24',
    step: '2',
    ...overrides,
  };
}

describe('parseDumbbellInput', () => {
  it('accepts a decimal comma', () => {
    expect(parseDumbbellInput(buildInput({ kind: 'fixed', load: '7,5' })).dumbbells).toEqual({
      kind: 'fixed',
      unit: 'kg',
      load: 7.5,
    });
  });

  it.each(['', '0', '221'])('rejects a fixed load of "%s" with a message in its unit', (load) => {
    expect(parseDumbbellInput(buildInput({ kind: 'fixed', unit: 'lb', load }))).toEqual({
      errors: { load: 'Enter a weight between 0.5 and 220 lb' },
    });
  });

  it('rejects a maxLoad that is not above minLoad', () => {
    expect(parseDumbbellInput(buildInput({ maxLoad: '2' }))).toEqual({
      errors: { maxLoad: 'Enter more than 2 kg' },
    });
  });

  it.each(['0', '23'])('rejects a step of %s for 2-24 kg', (step) => {
    expect(parseDumbbellInput(buildInput({ step }))).toEqual({
      errors: { step: 'Enter a step between 0.25 and 22 kg' },
    });
  });

  it('returns the stored dumbbells for their formatted input', () => {
    const dumbbells = {
      kind: 'adjustable',
      unit: 'lb',
      minLoad: 5,
      maxLoad: 52.5,
      step: 2.5,
    } as const;

    expect(parseDumbbellInput(formatDumbbellInput(dumbbells, 'kg')).dumbbells).toEqual(dumbbells);
  });
});
