import { act, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, View, type ViewProps } from 'react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderBoardRoute } from '@test/boardServer/renderBoardRoute';
import { buildGame, getUserIds, type SnapshotOptions } from '@test/buildBoard';

const GESTURE_ID = 'drag-user-omar';
const DROP_POINT = { absoluteX: 120, absoluteY: 220 };

/** Jest has no layout: containers fill the window, and one labelled view is under `DROP_POINT`. */
function layOutViews(targetLabel: RegExp) {
  jest.spyOn(View.prototype, 'measure').mockImplementation(function (
    this: { props: ViewProps },
    callback,
  ) {
    const label = this.props.accessibilityLabel;
    const isControl = this.props.role === 'button';
    if (!isControl) callback(0, 0, 390, 844, 0, 0);
    else if (label && targetLabel.test(label)) callback(0, 0, 100, 40, 100, 200);
    else callback(0, 0, 100, 40, 0, 0);
  });
}

async function renderBoard(board?: SnapshotOptions) {
  const { server } = await renderBoardRoute('/board', board);

  /** `fireGestureHandler` always ends its gesture, so a drag in progress needs single events. */
  async function emitGestureEvent(eventName: string, event: object) {
    const { handlerTag } = getByGestureTestId(GESTURE_ID);
    await act(async () => DeviceEventEmitter.emit(eventName, { handlerTag, ...event }));
    await server.advanceTime();
  }

  return {
    server,
    liftTag: () =>
      emitGestureEvent('onGestureHandlerStateChange', {
        oldState: State.BEGAN,
        state: State.ACTIVE,
      }),
    moveTag: (distance: number) =>
      emitGestureEvent('onGestureHandlerEvent', {
        state: State.ACTIVE,
        absoluteX: distance,
        absoluteY: distance,
        translationX: distance,
        translationY: distance,
      }),
    async releaseTag(state: State = State.END) {
      await act(async () =>
        fireGestureHandler<PanGesture>(getByGestureTestId(GESTURE_ID), [
          { state: State.BEGAN },
          { state: State.ACTIVE, ...DROP_POINT },
          { state, ...DROP_POINT },
        ]),
      );
      await server.advanceTime(200);
    },
  };
}

const queryPreview = () => screen.queryByTestId('drag-preview', { includeHiddenElements: true });

/** Returns a function that lists the native views rendered since: each render makes new props. */
function trackRenders() {
  const listViews = () => screen.root.findAll(({ type }) => typeof type === 'string');
  const previousProps = new Set(listViews().map(({ props }) => props));
  return () => listViews().filter(({ props }) => !previousProps.has(props));
}

describe('dragging a tag', () => {
  beforeEach(() => layOutViews(/^Empty spot on court 2, left side/));

  test('lifts a preview and highlights the free slots', async () => {
    const { liftTag } = await renderBoard();
    await liftTag();
    expect(queryPreview()).toHaveTextContent(/Omar/);
    expect(screen.getAllByText('Place here')).toHaveLength(8);
  });

  test('onto an empty slot puts the player on that court', async () => {
    const { liftTag, releaseTag } = await renderBoard();
    await liftTag();
    await releaseTag();
    expect(screen.getByLabelText(/^Omar.*court 2, left side/)).toBeOnTheScreen();
    expect(queryPreview()).toBeNull();
  });

  test('onto a tag on another court swaps the two players', async () => {
    layOutViews(/^Ana/);
    const { server, liftTag, releaseTag } = await renderBoard({
      games: [
        buildGame(),
        buildGame({ id: 'game-2', court: 2, sideA: ['user-ana'], sideB: [], status: 'queued' }),
      ],
    });
    await liftTag();
    await releaseTag();
    expect(server.model.getGame().sideA).toEqual(getUserIds('Elena', 'Ana'));
    expect(server.model.getGame('game-2').sideA).toEqual(getUserIds('Omar'));
  });

  test('onto another waiting tag sends nothing and puts the tag back', async () => {
    layOutViews(/^Priya/);
    const { server, liftTag, releaseTag } = await renderBoard();
    await liftTag();
    await releaseTag();
    expect(server.getRequests('move')).toEqual([]);
    expect(queryPreview()).toBeNull();
    expect(screen.queryByText('Place here')).toBeNull();
  });

  test('sends nothing when the system cancels the gesture over a slot', async () => {
    const { server, liftTag, releaseTag } = await renderBoard();
    await liftTag();
    await releaseTag(State.CANCELLED);
    expect(server.getRequests('move')).toEqual([]);
  });

  test('is disabled offline', async () => {
    const { server } = await renderBoard();
    expect(getByGestureTestId(GESTURE_ID).config.enabled).toBe(true);
    await server.goOffline();
    expect(getByGestureTestId(GESTURE_ID).config.enabled).toBe(false);
  });

  test('freezes the queue until the tag is released', async () => {
    layOutViews(/^Priya/);
    const { server, liftTag, releaseTag } = await renderBoard();
    await liftTag();
    server.model.update(({ queue }) => queue.waitingUserIds.reverse());
    await server.advanceTime();
    expect(screen.getByLabelText(/^Omar.*number 2 in the queue/)).toBeOnTheScreen();
    await releaseTag();
    expect(screen.getByLabelText(/^Omar.*number 7 in the queue/)).toBeOnTheScreen();
  });
});

describe('rendering', () => {
  test('the frames of a drag render nothing', async () => {
    layOutViews(/^Priya/);
    const { liftTag, moveTag } = await renderBoard();
    const listRenderedSinceStart = trackRenders();
    await liftTag();
    expect(listRenderedSinceStart().length).toBeGreaterThan(0);

    const listRenderedViews = trackRenders();
    for (let distance = 1; distance <= 30; distance += 1) await moveTag(distance);
    expect(listRenderedViews().length).toBe(0);
  });

  test('a point renders only the card of its court', async () => {
    const { server } = await renderBoard({
      playerNames: ['Elena', 'Omar', 'Priya', 'Wei', 'Ana', 'Ben', 'Chloe', 'Dev', 'Eli'],
      games: [
        buildGame(),
        buildGame({
          id: 'game-2',
          court: 2,
          sideA: getUserIds('Ana', 'Ben'),
          sideB: getUserIds('Chloe', 'Dev'),
        }),
      ],
    });
    const listRenderedViews = trackRenders();
    server.model.setScore({ scoreA: 1, scoreB: 0 });
    await server.advanceTime();

    const card = screen.getByLabelText('Court 1');
    const cardViews = card.findAll(() => true);
    expect(within(card).getByLabelText('Court 1 score 1–0')).toBeOnTheScreen();
    expect(listRenderedViews().filter((view) => !cardViews.includes(view)).length).toBe(0);
  });
});
