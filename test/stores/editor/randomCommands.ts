import fc from 'fast-check';

import { createPageTarget } from '@/core/outline/bookmark';
import { buildItemsFromEntries } from '@/core/outline/buildItemsFromEntries';
import { findDropTarget } from '@/core/outline/findDropTarget';
import { listTitleScopes } from '@/features/editor/changeTitles/listTitleScopes';
import { listShiftScopes } from '@/features/editor/listShiftScopes';
import { getDisplayedRows } from '@/stores/editor/selectors';
import { createSequentialId } from '@/test/fakes/createSequentialId';
import { buildEntries } from '@/test/support/outlineLines';

import { openEditorStore } from './openEditorStore';

const ISSUE_KINDS = [
  'missingTitle',
  'pageOutOfRange',
  'brokenHierarchy',
  'duplicateTitle',
  'backwardOrder',
];
const TITLE_CHANGES = [
  { kind: 'replace', searchText: 'a', replacement: 'x', matchesCase: false },
  { kind: 'case', letterCase: 'upper' },
  { kind: 'number', format: 'nested', replacesNumbering: true },
  { kind: 'number', format: 'none' },
  { kind: 'style', patch: { isItalic: true } },
];

function pickElement(elements, index) {
  return elements[index % elements.length];
}

function dragRow(actions, { index, otherIndex, offset }, { outline }) {
  const rows = getDisplayedRows({ outline, searchQuery: null });
  const draggedRowIndex = index % rows.length;
  const target = findDropTarget(outline, rows, {
    draggedRowIndex,
    gapIndex: otherIndex,
    levelOffset: offset,
  });
  if (target) actions.moveItem(rows[draggedRowIndex].node.id, target);
}

const SELECTION_MOVES = {
  indent: (actions) => actions.indentTargets(),
  outdent: (actions) => actions.outdentTargets(),
  moveUp: (actions) => actions.moveTargetsUp(),
  moveDown: (actions) => actions.moveTargetsDown(),
  nestByNumbering: (actions) => actions.nestTargetsByNumbering(),
};

export const MOVE_COMMANDS = {
  ...SELECTION_MOVES,
  drag: dragRow,
  sort: (actions) => actions.sortByPage(),
};

/** A sheet's command runs here in multi-select mode, where its first scope is the checked rows. */
export const SELECTION_COMMANDS = {
  ...SELECTION_MOVES,
  add: (actions) => actions.addItem(),
  addChild: (actions) => actions.addChildItem({ isViewerVisible: true }),
  addInPageOrder: (actions) => actions.addItemInPageOrder(),
  group: (actions) => actions.groupTargets(),
  delete: (actions, _, __, getState) => {
    actions.requestDelete();
    if (getState().prompt) actions.confirmDelete(getState().prompt.itemIds);
  },
  shift: (actions, { offset }, state) => {
    const nodes = (state.checkedIds && listShiftScopes(state)[0]?.nodes) ?? [];
    actions.shiftPages(new Set(nodes.map(({ id }) => id)), offset);
  },
  changeTitles: (actions, { otherIndex }, state) => {
    const [scope] = listTitleScopes(state);
    if (!scope.label.endsWith('selected')) return;
    actions.changeTitles(scope.itemIds, pickElement(TITLE_CHANGES, otherIndex));
  },
};

export const MERGE_COMMANDS = {
  merge: (actions, { entries }, { selectedId }) => actions.mergeEntries(entries, selectedId),
};

export const ALL_COMMANDS = {
  ...MOVE_COMMANDS,
  ...SELECTION_COMMANDS,
  ...MERGE_COMMANDS,
  setTitle: (actions, { index, offset }, { outline }) =>
    actions.setItemTitle(pickElement(outline, index).id, `T${offset}`),
  setPage: (actions, { index, otherIndex }, { outline, pageOrderedItem }) =>
    actions.setItemPage(pageOrderedItem?.itemId ?? pickElement(outline, index).id, otherIndex),
  collapseAll: (actions, { offset }) => actions.setAllCollapsed(offset > 0),
  fix: (actions, { index }) => actions.fixIssues(pickElement(ISSUE_KINDS, index)),
  replace: (actions, { entries }) => actions.replaceWithEntries(entries),
};

const targetArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc
      .option(fc.integer({ min: 1, max: 45 }))
      .map((page) => createPageTarget(page, 700)),
  },
  { weight: 1, arbitrary: fc.constant(buildEntries(['@link'])[0].target) },
);

function createEntriesArbitrary(maxLength) {
  const stepArbitrary = fc.record({
    levelStep: fc.constantFrom(1, 1, 1, 0, 0, -1, -3, 2),
    title: fc.constantFrom('', 'Alpha', 'Beta', '1. Alpha', '1.1 Beta', '2. Omicron'),
    target: targetArbitrary,
    style: fc.constantFrom(undefined, { isBold: true }, { color: [1, 0, 0] }),
    collapsed: fc.constantFrom(false, false, false, true),
  });
  return fc.array(stepArbitrary, { maxLength, size: 'max' }).map((steps) => {
    let level = 0;
    return steps.map(({ levelStep, ...entry }) => ({
      ...entry,
      level: (level = Math.max(1, level + levelStep)),
    }));
  });
}

/** Selects or checks any items, displayed or not, and may start a search. */
function prepareStep({ actions, getState, stores }, step) {
  const getId = (index) => pickElement(getState().outline, index).id;
  actions.selectItem(getId(step.index));
  if (step.checkedIndexes) actions.startMultiSelect();
  step.checkedIndexes?.map(getId).forEach((id) => actions.toggleItemChecked(id));
  stores.editor.setState({ searchQuery: step.searchQuery, currentPage: step.otherIndex + 1 });
}

/**
 * Runs random sequences of `commands`. `checkStep` gets the states before and after each command,
 * and `checkSequence` gets the editor and the first outline.
 */
export async function runRandomCommands(commands, { checkStep, checkSequence }) {
  const editor = await openEditorStore([]);
  const initialState = editor.getState();
  const stepArbitrary = fc.record({
    name: fc.constantFrom(...Object.keys(commands)),
    index: fc.nat(30),
    otherIndex: fc.nat(30),
    offset: fc.integer({ min: -8, max: 8 }),
    checkedIndexes: fc.option(fc.array(fc.nat(30), { maxLength: 4 }), { freq: 2 }),
    searchQuery: fc.constantFrom(null, null, 'beta'),
    entries: createEntriesArbitrary(4),
  });

  function runStep(step) {
    if (editor.getState().outline.length === 0) return;
    prepareStep(editor, step);
    const stateBefore = editor.getState();
    commands[step.name](editor.actions, step, stateBefore, editor.getState);
    checkStep?.(stateBefore, editor.getState());
  }

  fc.assert(
    fc.property(
      createEntriesArbitrary(25),
      fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
      (entries, steps) => {
        const outline = buildItemsFromEntries(entries, editor.draft.id, createSequentialId);
        editor.stores.editor.setState({ ...initialState, outline });
        steps.forEach(runStep);
        checkSequence?.(editor, outline);
      },
    ),
    { seed: 20270108, numRuns: 150 },
  );
}
