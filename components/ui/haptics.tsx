import { createContext, useContext } from 'react';

export type HapticKind = 'selection' | 'impact' | 'success';

type PlayHaptic = (kind: HapticKind) => void;

/** The root provides the implementation. The default serves the error screen, which is above it. */
export const HapticsContext = createContext<PlayHaptic>(() => undefined);

export function useHaptics(): PlayHaptic {
  return useContext(HapticsContext);
}
