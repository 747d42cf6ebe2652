import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getAutoscrollDistance } from '@/features/editor/getAutoscrollDistance';
import { getOutlineRows, pressControl, renderEditor } from '@/test/support/renderApp';

const LINES = ['A @1', '  A1 @2', 'B @5', 'C @9'];
const ROW_HEIGHT = 48;

/** Drags row 0 to the gap below row 2, and one level to the right. */
async function dragFirstRow(finalState) {
  await renderEditor({ lines: LINES });
  const start = { y: ROW_HEIGHT / 2, translationX: 0 };
  const end = { y: 3 * ROW_HEIGHT, translationX: 40 };
  await act(async () =>
    fireGestureHandler(getByGestureTestId('outline-drag'), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: finalState, ...end },
    ]),
  );
}

describe('a long-press drag', () => {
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
    expect(getAutoscrollDistance(pointerY, 600)).toBe(expectedDistance);
  });
});
