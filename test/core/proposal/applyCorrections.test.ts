import fc from 'fast-check';

import { applyCorrections } from '@/core/proposal/applyCorrections';
import { getCheckedEntries } from '@/core/proposal/getCheckedEntries';
import { formatTree } from '@/test/support/outlineLines';
import { buildProposal, RULE_BOOK_ROWS } from '@/test/support/proposalLines';

const PAGE_COUNT = 100;

function getRows(proposal, ...corrections) {
  return applyCorrections(proposal, corrections, PAGE_COUNT).rows;
}

function getCheckedTree(proposal, ...corrections) {
  return formatTree(getCheckedEntries(getRows(proposal, ...corrections)));
}

function checkGroup(groupId, isChecked = true) {
  return { kind: 'checkGroup', groupId, isChecked };
}

function moveGroup(groupId, direction) {
  return { kind: 'moveGroup', groupId, direction };
}

describe('checking', () => {
  it('nests a newly checked group between the others', () => {
    const proposal = buildProposal(RULE_BOOK_ROWS, ['Part', 'Rule']);

    expect(getCheckedTree(proposal, checkGroup('Chapter'))).toEqual([
      'Part I',
      '  Rule 1',
      'Part II',
      '  Chapter 1',
      '    Rule 2',
      '    Rule 3',
    ]);
  });

  it('displays an unchecked group where it would go, without children', () => {
    const proposal = buildProposal(RULE_BOOK_ROWS, ['Part', 'Rule']);

    expect(getRows(proposal).map((row) => row.level)).toEqual([1, 2, 1, 2, 2, 2]);
  });

  it('does not promote the rows below a row of an unchecked group', () => {
    const rows = [
      ['Chapter', 2, 'Chapter 1'],
      ['Motto', 1, 'Know thyself'],
      ['Rule', 3, 'Rule 1'],
    ];

    const tree = getCheckedTree(buildProposal(rows, ['Chapter', 'Rule']));

    expect(tree).toEqual(['Chapter 1', '  Rule 1']);
  });

  it('promotes the children of one unchecked entry', () => {
    const proposal = buildProposal(RULE_BOOK_ROWS, ['Part', 'Rule']);

    const tree = getCheckedTree(proposal, { kind: 'checkEntries', orders: [2], isChecked: false });

    expect(tree).toEqual(['Part I', '  Rule 1', 'Rule 2', 'Rule 3']);
  });

  it('raises a level limit that would hide the whole checked group', () => {
    const proposal = buildProposal(RULE_BOOK_ROWS, ['Part']);

    const tree = getCheckedTree(proposal, { kind: 'maxLevel', level: 1 }, checkGroup('Chapter'));

    expect(tree).toEqual(['Part I', 'Part II', '  Chapter 1']);
  });
});

describe('including similar headings', () => {
  function includeNotes(orders) {
    const { groups, entries } = buildProposal(
      orders.map((order) => ['Note', 40, `Note ${order}`]),
      [],
    );
    return {
      kind: 'include',
      groups,
      entries: entries.map((entry, index) => ({ ...entry, order: orders[index] })),
    };
  }

  it('merges them by order and checks them', () => {
    const tree = getCheckedTree(buildProposal(RULE_BOOK_ROWS, ['Part']), includeNotes([0.5, 9]));

    expect(tree).toEqual(['Part I', '  Note 0.5', 'Part II', '  Note 9']);
  });

  it('leaves a checked entry in its own group', () => {
    const tree = getCheckedTree(buildProposal(RULE_BOOK_ROWS, ['Part']), includeNotes([2]));

    expect(tree).toEqual(['Part I', 'Part II']);
  });

  it('takes an unchecked entry from another group', () => {
    const tree = getCheckedTree(buildProposal(RULE_BOOK_ROWS, ['Part']), includeNotes([1]));

    expect(tree).toEqual(['Part I', '  Note 1', 'Part II']);
  });

  it('keeps the edited title of an entry that is included again', () => {
    const proposal = buildProposal([['Note', 40, 'Note 0']], []);

    const tree = getCheckedTree(
      proposal,
      { kind: 'setTitle', order: 0, title: 'Aside' },
      includeNotes([0]),
    );

    expect(tree).toEqual(['Aside']);
  });
});

describe('moving a group', () => {
  const PLAY_ROWS = [
    ['Act', 5, 'Act I'],
    ['Scene', 1, 'Scene 1'],
    ['Song', 2, 'Song 1'],
    ['Scene', 1, 'Scene 2'],
  ];

  it('moves it down with its descendants, under a sibling of any rank', () => {
    const proposal = buildProposal(PLAY_ROWS, ['Act', 'Scene', 'Song']);

    expect(getCheckedTree(proposal, moveGroup('Scene', 'down'))).toEqual([
      'Act I',
      '  Scene 1',
      '    Song 1',
      '  Scene 2',
    ]);
  });

  it('moves each entry up by one level, whatever its parent', () => {
    const proposal = buildProposal(RULE_BOOK_ROWS, ['Part', 'Chapter', 'Rule']);

    expect(getCheckedTree(proposal, moveGroup('Rule', 'up'))).toEqual([
      'Part I',
      'Rule 1',
      'Part II',
      '  Chapter 1',
      '  Rule 2',
      '  Rule 3',
    ]);
  });

  it('reverses two inverted groups in two moves', () => {
    const rows = [
      ['Act', 2, 'Act I'],
      ['Scene', 1, 'Scene 1'],
      ['Act', 2, 'Act II'],
      ['Scene', 1, 'Scene 2'],
    ];
    const proposal = buildProposal(rows, ['Act', 'Scene']);

    const tree = getCheckedTree(proposal, moveGroup('Act', 'up'), moveGroup('Scene', 'down'));

    expect(tree).toEqual(['Act I', '  Scene 1', 'Act II', '  Scene 2']);
  });

  it('changes the level of one of its entries whenever the move is offered', () => {
    const row = fc.tuple(
      fc.constantFrom('A', 'B', 'C', 'D'),
      fc.integer({ min: -3, max: 6 }),
      fc.constant('Title'),
    );
    const property = fc.property(
      fc.array(row, { maxLength: 12 }),
      fc.constantFrom('up', 'down'),
      (rows, direction) => {
        const proposal = buildProposal(rows, ['A', 'B', 'C']);
        const before = applyCorrections(proposal, [], PAGE_COUNT);
        fc.pre(
          before.groupSummaries.some((group) => group.groupId === 'A' && group.canMove[direction]),
        );

        const changes = getRows(proposal, moveGroup('A', direction))
          .filter(({ entry }) => entry.groupId === 'A')
          .map(({ entry, level }) => level - before.rows[entry.order].level);

        expect(changes).toContain(direction === 'up' ? -1 : 1);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
