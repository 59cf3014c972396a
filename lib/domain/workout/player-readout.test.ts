import { PlayerSimulation } from '@/test/player-simulation';

import { getPlayerReadout, type PlayerReadout } from './player-readout';

function getReadout(player: PlayerSimulation): PlayerReadout {
  return getPlayerReadout(player.state, player.nowMs);
}

it('does not scale the tip interval by the speed', () => {
  const player = new PlayerSimulation([{ exerciseId: 'plank', seconds: 40, rounds: 1 }], {
    speed: 1.25,
  });

  expect(getReadout(player.advance(10 + 7.9)).tipIndex).toBe(0);
  expect(getReadout(player.advance(0.1)).tipIndex).toBe(1);
});

it('starts the second round on the second tip', () => {
  const player = new PlayerSimulation([{ exerciseId: 'plank', seconds: 5, rounds: 2 }]);

  expect(getReadout(player.advance(35)).tipIndex).toBe(1);
});

it('counts hands-free reps faster at a higher speed', () => {
  const items = [{ exerciseId: 'push-up', reps: 10, rounds: 1 }];
  const player = new PlayerSimulation(items, { speed: 1.25, handsFreeEnabled: true });

  expect(getReadout(player.advance(10 + 12)).repNumber).toBe(6);
});

it('mirrors a self-paced unilateral set after the reps of one side', () => {
  const player = new PlayerSimulation([{ exerciseId: 'single-arm-row', reps: 10, rounds: 1 }]);

  expect(getReadout(player.advance(10 + 20)).isMirrored).toBe(false);
  expect(getReadout(player.advance(20)).isMirrored).toBe(true);
});
