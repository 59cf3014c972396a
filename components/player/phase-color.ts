import { colors } from '@/constants/theme';
import type { PlayerPhase } from '@/lib/domain/workout/player-state';

export function getPhaseColor(phase: PlayerPhase): string {
  return phase === 'rest' || phase === 'sideSwitch' ? colors.warning : colors.accent;
}
