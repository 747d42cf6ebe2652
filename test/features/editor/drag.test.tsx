import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { extendTravel, startTravel } from '@/features/editor/dragTravel';
import { getAutoscrollDistance } from '@/features/editor/getAutoscrollDistance';
import { getOutlineRows, pressControl, renderEditor } from '@/test/support/renderApp';

const LINES = ['A @1', '  A1 @2', 'B @5', 'C @9'];
const ROW_HEIGHT = 48;

async function dragPointer(startY, end, finalState = State.END) {
  await renderEditor({ lines: LINES });
  const start = { y: startY, translationX: 0 };
  await act(async () =>
    fireGestureHandler(getByGestureTestId('outline-drag'), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: finalState, ...end },
    ]),
  );
}

/** Drags row 0 to the gap below row 2, and one level to the right. */
function dragFirstRow(finalState) {
  return dragPointer(ROW_HEIGHT / 2, { y: 3 * ROW_HEIGHT, translationX: 40 }, finalState);
}

describe('a long-press drag', () => {
  it('is cancelled by a release over the header', async () => {
    await dragPointer(3.5 * ROW_HEIGHT, { y: -30, translationX: 0 });

    expect(getOutlineRows()).toEqual(LINES);
  });

  it('only selects a row that is held without moving', async () => {
    await dragPointer(ROW_HEIGHT / 2, { y: ROW_HEIGHT / 2, translationX: 0 });

    expect(screen.getByLabelText(/^A,/)).toBeSelected();
    expect(screen.getByLabelText('Undo')).toBeDisabled();
  });

  it('moves the subtree to another position and level', async () => {
    await dragFirstRow(State.END);

    expect(getOutlineRows()).toEqual(['B @5', '  A @1', '    A1 @2', 'C @9']);
  });

  it('is one undo step', async () => {
    await dragFirstRow(State.END);

    await pressControl('Undo');

    expect(getOutlineRows()).toEqual(LINES);
  });

  it('changes nothing if the system cancels it', async () => {
    await dragFirstRow(State.CANCELLED);

    expect(getOutlineRows()).toEqual(LINES);
  });
});

describe('getAutoscrollDistance', () => {
  it.each([
    [-100, -24],
    [0, -24],
    [28, -6],
    [300, 0],
    [572, 6],
    [700, 24],
  ])('at y = %i in a 600 pt list returns %i', (pointerY, expectedDistance) => {
    const travel = extendTravel(startTravel(300), pointerY);

    expect(getAutoscrollDistance(pointerY, 600, travel)).toBe(expectedDistance);
  });

  it.each([
    ['rests on the top row', 20, 16],
    ['rests on the bottom row', 580, 584],
    ['moves away from the top edge', 10, 40],
  ])('returns 0 while the pointer %s', (_, startY, pointerY) => {
    const travel = extendTravel(startTravel(startY), pointerY);

    expect(getAutoscrollDistance(pointerY, 600, travel)).toBe(0);
  });
});
