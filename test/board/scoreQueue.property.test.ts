import fc from 'fast-check';
import { setImmediate as waitForEventLoop } from 'node:timers/promises';

import { addPoints, getWinningSide, isSameScore, type Score } from '@/utils/scoring';
import { createBoardModel } from '@test/boardServer/boardModel';
import { buildGame, buildSnapshot, getUserIds } from '@test/buildBoard';

import { createSimulatedDevice, type Message, type SimulatedDevice } from './simulatedDevice';

const PROPERTY_OPTIONS = { seed: 20_270_111, numRuns: 250 };
/** A short game, so that many runs reach its end. */
const RULES = { targetPoints: 5, maxPoints: 7 };

const ACTION_WEIGHTS = {
  deliver: 24,
  drop: 2,
  repeat: 2,
  timeOut: 1,
  completeDiskWrite: 8,
  addPoint: 7,
  removePoint: 3,
  scoreOtherCourt: 4,
  connect: 4,
  disconnect: 1,
  restart: 1,
  runTimers: 3,
  answerPrompt: 1,
};

interface Action {
  type: keyof typeof ACTION_WEIGHTS;
  /** Selects the message in transit. */
  index: number;
  /** Selects the side of a tap, or the answer to a prompt. */
  isFirstOption: boolean;
  deviceIndex: number;
}

const actionTypes = Object.entries(ACTION_WEIGHTS).flatMap(([type, weight]) =>
  Array.from({ length: weight }, () => type as Action['type']),
);
const actionsArbitrary = fc.array(
  fc.noBias(
    fc.record<Action>({
      type: fc.constantFrom(...actionTypes),
      index: fc.nat(11),
      isFirstOption: fc.boolean(),
      deviceIndex: fc.nat(1),
    }),
  ),
  { maxLength: 160, size: 'max' },
);

function createSimulation(deviceCount: number) {
  jest.useFakeTimers();
  const messages: Message[] = [];
  const otherGame = buildGame({
    id: 'game-2',
    court: 2,
    sideA: getUserIds('Ana', 'Ben'),
    sideB: getUserIds('Chloe', 'Dev'),
  });
  const model = createBoardModel(
    buildSnapshot({ games: [buildGame(RULES), otherGame] }),
    (event) => {
      for (const device of devices) device.receiveBroadcast(event);
    },
  );
  const devices: SimulatedDevice[] = Array.from({ length: deviceCount }, () =>
    createSimulatedDevice(model, messages),
  );

  async function runAction({ type, index, isFirstOption, deviceIndex }: Action) {
    const device = devices[deviceIndex % deviceCount];
    const messageIndex = index % Math.max(1, messages.length);
    const side = isFirstOption ? 'A' : 'B';
    const handlers: Record<Action['type'], () => void> = {
      deliver: () => messages.splice(messageIndex, 1)[0]?.deliver(),
      drop: () => messages.splice(messageIndex, 1)[0]?.timeOut?.(),
      repeat: () => messages[messageIndex]?.deliver(),
      timeOut: () => messages[messageIndex]?.timeOut?.(),
      completeDiskWrite: () => device?.completeDiskWrite(),
      addPoint: () => device?.tapPoint(side, 1),
      removePoint: () => device?.tapPoint(side, -1),
      scoreOtherCourt: () => model.setScore({ scoreA: index, scoreB: 0 }, otherGame.id),
      connect: () => device?.setConnected(true),
      disconnect: () => device?.setConnected(false),
      restart: () => device?.restart(),
      runTimers: () => jest.runOnlyPendingTimers(),
      answerPrompt: () => device?.answerPrompt(isFirstOption ? 'board' : 'phone'),
    };
    handlers[type]();
    await waitForEventLoop();
  }

  async function deliverEverything() {
    do {
      for (const message of messages.splice(0)) message.deliver();
      for (const device of devices) device.flushDisk();
      await waitForEventLoop();
    } while (messages.length > 0 || devices.some((device) => device.hasDiskWrites()));
  }

  /** The network works from here on. Nobody answers a prompt. */
  async function restoreNetwork() {
    for (const device of devices) device.setConnected(true);
    await deliverEverything();
    jest.runOnlyPendingTimers();
    await deliverEverything();
    for (const device of devices) device.checkSequenceNumber();
    await deliverEverything();
  }

  function getServerScore(): Score {
    const { scoreA, scoreB } = model.getGame();
    return { scoreA, scoreB };
  }

  return { model, devices, runAction, deliverEverything, restoreNetwork, getServerScore };
}

/** The score after `action`, by the rules of the game alone. */
function computeExpectedScore(score: Score, { type, isFirstOption }: Action): Score {
  if (type !== 'addPoint' && type !== 'removePoint') return score;
  const nextScore = addPoints(score, isFirstOption ? 'A' : 'B', type === 'addPoint' ? 1 : -1);
  const isOver = getWinningSide({ ...RULES, ...score }) !== null;
  return isOver || Math.min(nextScore.scoreA, nextScore.scoreB) < 0 ? score : nextScore;
}

async function runTwoScorers(actions: Action[]) {
  const simulation = createSimulation(2);
  await simulation.restoreNetwork();
  for (const action of actions) await simulation.runAction(action);
  await simulation.restoreNetwork();
  return simulation;
}

describe('the score queue under dropped, delayed and repeated messages and restarts', () => {
  test('applies each tap of one scorer exactly once, and asks nothing', async () => {
    await fc.assert(
      fc.asyncProperty(actionsArbitrary, async (actions) => {
        const { devices, runAction, restoreNetwork, getServerScore } = createSimulation(1);
        const [device] = devices;
        let expectedScore: Score = { scoreA: 0, scoreB: 0 };
        await restoreNetwork();

        for (const action of actions) {
          expectedScore = computeExpectedScore(expectedScore, action);
          await runAction(action);
          expect(device?.getDisplayedScore()).toEqual(expectedScore);
        }
        await restoreNetwork();

        expect(getServerScore()).toEqual(expectedScore);
        expect(device?.getEntries()).toEqual([]);
        expect(device?.history).toMatchObject({ conflictCount: 0, discardCount: 0 });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('converges on two devices once their prompts are answered', async () => {
    await fc.assert(
      fc.asyncProperty(actionsArbitrary, fc.boolean(), async (actions, keepsPhoneScore) => {
        const { model, devices, deliverEverything, getServerScore } = await runTwoScorers(actions);

        for (const device of devices) {
          device.answerPrompt(keepsPhoneScore ? 'phone' : 'board');
          await deliverEverything();
        }

        for (const device of devices) {
          expect(device.getEntries()).toEqual([]);
          expect(device.getGame()).toEqual(model.getGame());
          expect(device.getDisplayedScore()).toEqual(getServerScore());
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('never overwrites a score that the device has not seen', async () => {
    await fc.assert(
      fc.asyncProperty(actionsArbitrary, async (actions) => {
        const { devices } = await runTwoScorers(actions);

        for (const write of devices.flatMap(({ history }) => history.writes))
          expect(write.replacedScore).toEqual(write.expectedScore);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('prompts whenever the board score matches no queued entry', async () => {
    let mismatchCount = 0;
    await fc.assert(
      fc.asyncProperty(actionsArbitrary, async (actions) => {
        const { model, devices, runAction, deliverEverything, restoreNetwork, getServerScore } =
          createSimulation(2);
        const [device] = devices;
        await restoreNetwork();
        for (const action of actions) await runAction(action);
        // The other device sends all that it has, and this one reconnects last.
        device?.setConnected(false);
        await deliverEverything();
        devices[1]?.setConnected(true);
        jest.runOnlyPendingTimers();
        await deliverEverything();
        const boardScore = getServerScore();
        const entries = device?.getEntries() ?? [];
        const isMatched = entries.some(
          ({ previousScore, nextScore }) =>
            isSameScore(previousScore, boardScore) || isSameScore(nextScore, boardScore),
        );
        if (entries.length === 0 || isMatched || model.getGame().status !== 'onCourt') return;
        mismatchCount += 1;

        await restoreNetwork();

        expect(device?.getConflict()).toMatchObject({
          boardScore,
          phoneScore: entries.at(-1)?.nextScore,
        });
        expect(getServerScore()).toEqual(boardScore);
      }),
      PROPERTY_OPTIONS,
    );
    expect(mismatchCount).toBeGreaterThan(PROPERTY_OPTIONS.numRuns / 10);
  });
});
