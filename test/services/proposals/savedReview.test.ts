import { readSavedReview, saveReview } from '@/services/proposals/savedReview';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';
import { buildProposal, RULE_BOOK_ROWS } from '@/test/support/proposalLines';

describe('a saved review', () => {
  it('is read back with every kind of correction', () => {
    const storage = createFakeStorage();
    const proposal = buildProposal(RULE_BOOK_ROWS, ['Part']);
    const corrections = [
      { kind: 'checkEntries', orders: [1], isChecked: true },
      { kind: 'checkGroup', groupId: 'Rule', isChecked: false },
      { kind: 'include', groups: proposal.groups, entries: proposal.entries },
      { kind: 'moveGroup', groupId: 'Rule', direction: 'up' },
      { kind: 'maxLevel', level: null },
      { kind: 'setTitle', order: 1, title: '前言' },
      { kind: 'setAnchor', order: 1, anchor: { pageNumber: 7, movesFoundRows: true } },
      { kind: 'physicalPages', isEnabled: true },
    ];

    saveReview(storage, 'a', { proposal, corrections });

    expect(readSavedReview(storage, 'a').value).toEqual({ proposal, corrections });
  });

  it('does not return from its generations after it is discarded', () => {
    const storage = createFakeStorage();
    const review = { proposal: buildProposal(RULE_BOOK_ROWS, ['Part']), corrections: [] };
    saveReview(storage, 'a', review);
    saveReview(storage, 'a', review);

    saveReview(storage, 'a', null);

    expect(readSavedReview(storage, 'a')).toEqual({ value: null, recovery: null });
  });
});
