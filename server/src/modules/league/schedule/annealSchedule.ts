import { createRandom } from './random.js';
import type { ScheduleState } from './scheduleState.js';

const SEED = 1;
const ITERATIONS_PER_SLOT = 2000;
const MAX_ITERATION_COUNT = 500_000;
const START_TEMPERATURE = 1.2;
const END_TEMPERATURE = 0.15;

/**
 * The rounds in which to swap a player who plays in `round` with another player, such that the
 * game counts stay as even after every round as they were. Empty when no such swap exists.
 */
function findSwapRounds(
  state: ScheduleState,
  initialGameCounts: number[],
  round: number,
  player: number,
  otherPlayer: number,
): number[] {
  if (!state.hasBye(round, otherPlayer)) return [round];

  // Only a player with the same game count so far can take over the bye.
  let gameCountGap = (initialGameCounts[player] ?? 0) - (initialGameCounts[otherPlayer] ?? 0);
  for (let earlierRound = 0; earlierRound < round; earlierRound++) {
    if (state.hasBye(earlierRound, player)) gameCountGap--;
    if (state.hasBye(earlierRound, otherPlayer)) gameCountGap++;
  }
  if (gameCountGap !== 0) return [];

  // The round in which `otherPlayer` would have caught up is swapped too.
  for (let laterRound = round + 1; laterRound < state.roundCount; laterRound++) {
    if (state.hasBye(laterRound, player) && !state.hasBye(laterRound, otherPlayer)) {
      return [round, laterRound];
    }
  }
  return [round];
}

/**
 * Simulated annealing over all rounds at once, with a fixed seed and iteration count.
 * Returns the slots of the cheapest schedule seen, which may be the initial one.
 */
export function annealSchedule(state: ScheduleState, initialGameCounts: number[]): Int32Array {
  const random = createRandom(SEED);
  const iterationCount = Math.min(
    MAX_ITERATION_COUNT,
    ITERATIONS_PER_SLOT * state.roundCount * state.playingSlotCount,
  );
  const coolingFactor = (END_TEMPERATURE / START_TEMPERATURE) ** (1 / iterationCount);
  const lowerBound = state.computeLowerBound();
  let temperature = START_TEMPERATURE;
  let best = { cost: state.cost, slots: state.copySlots() };

  for (let iteration = 0; iteration < iterationCount && best.cost > lowerBound; iteration++) {
    temperature *= coolingFactor;
    const round = random.getIndex(state.roundCount);
    const player = state.getPlayer(round, random.getIndex(state.playingSlotCount));
    const otherPlayer = random.getIndex(state.playerCount);
    if (player === otherPlayer) continue;

    const previousCost = state.cost;
    const swapRounds = findSwapRounds(state, initialGameCounts, round, player, otherPlayer);
    for (const swapRound of swapRounds) state.swapPlayers(swapRound, player, otherPlayer);

    const isAccepted = random.getFraction() < Math.exp((previousCost - state.cost) / temperature);
    if (!isAccepted) {
      for (const swapRound of swapRounds) state.swapPlayers(swapRound, player, otherPlayer);
    } else if (state.cost < best.cost) {
      best = { cost: state.cost, slots: state.copySlots() };
    }
  }
  return best.slots;
}
