import { buildOutline, toStoredItems } from '@/core/outline/buildOutline';
import { getDisplayedRows } from '@/stores/editor/selectors';

import {
  ALL_COMMANDS,
  MERGE_COMMANDS,
  MOVE_COMMANDS,
  runRandomCommands,
  SELECTION_COMMANDS,
} from './randomCommands';

function checkSequences(checkSequence) {
  return runRandomCommands(ALL_COMMANDS, { checkSequence });
}

function checkSteps(commands, checkStep) {
  return runRandomCommands(commands, { checkStep });
}

function repeatAction(action, count) {
  for (let index = 0; index < count; index += 1) action();
}

function formatContent({ id, title, target, style }) {
  return JSON.stringify([id, title, target, style]);
}

/** Returns the IDs of the items that are neither a highlighted row nor nested under one. */
function getIdsOutsideScope(state) {
  const highlightedNodes = getDisplayedRows(state)
    .map(({ node }) => node)
    .filter(({ id }) => (state.checkedIds ? state.checkedIds.has(id) : id === state.selectedId));
  const outsideIds = new Set([null]);
  for (const node of state.outline) {
    if (!highlightedNodes.includes(node) && outsideIds.has(node.parentId)) outsideIds.add(node.id);
  }
  return outsideIds;
}

describe('any command', () => {
  it('keeps every level within 1..8 and at most one below the previous row', async () => {
    await checkSteps(ALL_COMMANDS, (_, { outline }) => {
      const levels = outline.map(({ level }) => level);
      const invalidLevels = levels.filter(
        (level, index) => level < 1 || level > Math.min(8, (levels[index - 1] ?? 0) + 1),
      );
      expect(invalidLevels).toEqual([]);
    });
  });

  it('leaves no unchecked item under a checked one', async () => {
    await checkSteps(ALL_COMMANDS, (_, { outline, checkedIds }) => {
      expect(
        outline.filter(({ id, parentId }) => checkedIds?.has(parentId) && !checkedIds.has(id)),
      ).toEqual([]);
    });
  });
});

describe('any command sequence', () => {
  it('keeps parent links and positions from which the same tree is rebuilt', async () => {
    await checkSequences(({ getState }) => {
      const { outline } = getState();
      expect(buildOutline(toStoredItems(outline).reverse())).toEqual(outline);
    });
  });

  it('is reverted by undo', async () => {
    await checkSequences(({ actions, getState }, firstOutline) => {
      repeatAction(actions.undo, 30);
      expect(getState().outline).toEqual(firstOutline);
    });
  });

  it('is repeated by redo', async () => {
    await checkSequences(({ actions, getState }) => {
      const lastOutline = getState().outline;
      repeatAction(actions.undo, 30);
      repeatAction(actions.redo, 30);
      expect(getState().outline).toEqual(lastOutline);
    });
  });
});

it('no move changes a title, a target or a style', async () => {
  await checkSteps(MOVE_COMMANDS, (before, after) => {
    expect(after.outline.map(formatContent).sort()).toEqual(
      before.outline.map(formatContent).sort(),
    );
  });
});

it('no command on the selection changes the content, level or order of other rows', async () => {
  await checkSteps(SELECTION_COMMANDS, (before, after) => {
    const outsideIds = getIdsOutsideScope(before);
    const listOtherRows = ({ outline }) =>
      outline
        .filter(({ id }) => outsideIds.has(id))
        .map((node) => node.level + formatContent(node));
    expect(listOtherRows(after)).toEqual(listOtherRows(before));
  });
});

it('no merge changes the content or order of the existing rows', async () => {
  await checkSteps(MERGE_COMMANDS, (before, after) => {
    const existingIds = new Set(before.outline.map(({ id }) => id));
    expect(after.outline.filter(({ id }) => existingIds.has(id)).map(formatContent)).toEqual(
      before.outline.map(formatContent),
    );
  });
});
