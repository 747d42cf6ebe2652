import fc from 'fast-check';

import { createPageTarget, getPageNumber } from '@/core/outline/bookmark';
import { buildItemsFromEntries } from '@/core/outline/buildItemsFromEntries';
import { buildOutline, toStoredItems } from '@/core/outline/buildOutline';
import { setAllCollapsed } from '@/core/outline/collapseItems';
import { setItemPage, setItemTitle } from '@/core/outline/editItems';
import { findDropTarget } from '@/core/outline/findDropTarget';
import { fixIssues } from '@/core/outline/issueFixes';
import { moveSubtree } from '@/core/outline/moveItems';
import { shiftPages } from '@/core/outline/shiftPages';
import { sortByPage } from '@/core/outline/sortByPage';
import { listVisibleRows } from '@/core/outline/visibleRows';
import { getTargetIds } from '@/stores/editor/selectors';
import { createSequentialId } from '@/test/fakes/createSequentialId';

import { openEditorStore } from './openEditorStore';

const ISSUE_KINDS = [
  'missingTitle',
  'pageOutOfRange',
  'brokenHierarchy',
  'duplicateTitle',
  'backwardOrder',
];

function dragRow(outline, { index, otherIndex, offset }) {
  const rows = listVisibleRows(outline);
  const draggedRowIndex = index % rows.length;
  const target = findDropTarget(outline, rows, {
    draggedRowIndex,
    gapIndex: otherIndex,
    levelOffset: offset,
  });
  return target ? moveSubtree(outline, rows[draggedRowIndex].node.id, target) : outline;
}

const REARRANGING_COMMANDS = {
  indent: (actions) => actions.indentTargets(),
  outdent: (actions) => actions.outdentTargets(),
  moveUp: (actions) => actions.moveSelectedUp(),
  moveDown: (actions) => actions.moveSelectedDown(),
  drag: (actions, step) => actions.applyEdit((outline) => dragRow(outline, step)),
  sort: (actions) => actions.applyEdit(sortByPage),
};

const COMMANDS = {
  ...REARRANGING_COMMANDS,
  add: (actions) => actions.addItem(),
  addChild: (actions) => actions.addChildItem(),
  addInPageOrder: (actions) => actions.addItemInPageOrder(),
  delete: (actions, _, state) => actions.confirmDelete(getTargetIds(state)),
  setTitle: (actions, { offset }, { selectedId }) =>
    actions.applyEdit((outline) => setItemTitle(outline, selectedId, `T${offset}`)),
  setPage: (actions, { otherIndex }, { selectedId }) =>
    actions.applyEdit((outline) => setItemPage(outline, selectedId, otherIndex)),
  shift: (actions, { offset }, state) =>
    actions.applyEdit((outline) => shiftPages(outline, getTargetIds(state), offset)),
  collapseAll: (actions, { offset }) =>
    actions.applyEdit((outline) => setAllCollapsed(outline, offset > 0)),
  fix: (actions, { index }) =>
    actions.applyEdit((outline) => fixIssues(outline, ISSUE_KINDS[index % 5], 40) ?? outline),
};

const entriesArbitrary = fc
  .array(
    fc.record({
      levelStep: fc.constantFrom(1, 1, 1, 0, 0, -1, -3, 2),
      title: fc.constantFrom('', 'A', 'B', 'C'),
      target: fc.option(fc.integer({ min: 1, max: 45 })).map((page) => createPageTarget(page)),
    }),
    { maxLength: 25, size: 'max' },
  )
  .map((steps) => {
    let level = 0;
    return steps.map(({ levelStep, ...entry }) => ({
      ...entry,
      level: (level = Math.max(1, level + levelStep)),
    }));
  });

/** Runs random sequences of `commands`, and calls `check` with the editor and the first outline. */
async function checkSequences(commands, check) {
  const editor = await openEditorStore([]);
  const initialState = editor.getState();
  const stepArbitrary = fc.record({
    name: fc.constantFrom(...Object.keys(commands)),
    index: fc.nat(30),
    otherIndex: fc.nat(30),
    offset: fc.integer({ min: -8, max: 8 }),
    checkedIndexes: fc.option(fc.array(fc.nat(30), { maxLength: 4 }), { freq: 2 }),
  });

  function runStep(step) {
    const { outline } = editor.getState();
    if (outline.length === 0) return;
    const getId = (index) => outline[index % outline.length].id;
    editor.actions.selectItem(getId(step.index));
    editor.actions.setCheckedIds(step.checkedIndexes && new Set(step.checkedIndexes.map(getId)));
    editor.actions.setCurrentPage(step.otherIndex + 1);
    commands[step.name](editor.actions, step, editor.getState());
  }

  fc.assert(
    fc.property(
      entriesArbitrary,
      fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
      (entries, steps) => {
        const outline = buildItemsFromEntries(entries, editor.draft.id, createSequentialId);
        editor.stores.editor.setState({ ...initialState, outline });
        steps.forEach(runStep);
        check(editor, outline);
      },
    ),
    { seed: 20270108, numRuns: 150 },
  );
}

function repeatAction(action, count) {
  for (let index = 0; index < count; index += 1) action();
}

describe('any command sequence', () => {
  it('keeps every level within 1..8 and at most one below the previous row', async () => {
    await checkSequences(COMMANDS, ({ getState }) => {
      const levels = getState().outline.map(({ level }) => level);
      const invalidLevels = levels.filter(
        (level, index) => level < 1 || level > Math.min(8, (levels[index - 1] ?? 0) + 1),
      );
      expect(invalidLevels).toEqual([]);
    });
  });

  it('keeps parent links and positions from which the same tree is rebuilt', async () => {
    await checkSequences(COMMANDS, ({ getState }) => {
      const { outline } = getState();
      expect(buildOutline(toStoredItems(outline).reverse())).toEqual(outline);
    });
  });

  it('is reverted by undo', async () => {
    await checkSequences(COMMANDS, ({ actions, getState }, firstOutline) => {
      repeatAction(actions.undo, 30);
      expect(getState().outline).toEqual(firstOutline);
    });
  });

  it('is repeated by redo', async () => {
    await checkSequences(COMMANDS, ({ actions, getState }) => {
      const lastOutline = getState().outline;
      repeatAction(actions.undo, 30);
      repeatAction(actions.redo, 30);
      expect(getState().outline).toEqual(lastOutline);
    });
  });
});

describe('any sequence of moves', () => {
  it('keeps every item with its title and page', async () => {
    const listContent = (outline) =>
      outline.map((node) => `${node.id} ${node.title} ${getPageNumber(node)}`).sort();
    await checkSequences(REARRANGING_COMMANDS, ({ getState }, firstOutline) => {
      expect(listContent(getState().outline)).toEqual(listContent(firstOutline));
    });
  });
});
