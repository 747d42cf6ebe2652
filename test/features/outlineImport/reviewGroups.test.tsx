import { screen } from '@testing-library/react-native';

import { buildProposal, RULE_BOOK_ROWS } from '../../support/proposalLines';
import { pressControl, pressControls } from '../../support/renderApp';
import { readSavedOutline, resumeProposal } from './reviewSupport';

const PARTS_WITH_RULES = ['Part I @1', '  Rule 1 @2', 'Part II @3', '  Rule 2 @5', '  Rule 3 @6'];

describe('a row', () => {
  it('ticks all like it', async () => {
    const app = await resumeProposal(buildProposal(RULE_BOOK_ROWS, ['Part']));

    await pressControls([/^Rule 1, level/, 'Tick all 3 like this', 'Add 5 bookmarks']);

    expect(readSavedOutline(app)).toEqual(PARTS_WITH_RULES);
  });

  it('unticks all like it', async () => {
    const app = await resumeProposal(buildProposal(RULE_BOOK_ROWS, ['Part', 'Rule']));

    await pressControls([/^Part II, level/, 'Untick all 2 like this', 'Add 3 bookmarks']);

    expect(readSavedOutline(app)).toEqual(['Rule 1 @2', 'Rule 2 @5', 'Rule 3 @6']);
  });
});

describe('the groups sheet', () => {
  it('lists each group with its name, samples, count and state', async () => {
    await resumeProposal(buildProposal(RULE_BOOK_ROWS, ['Part']));

    await pressControl('1 of 3 groups');

    expect(screen.getByLabelText('Part …, 2 headings')).toBeChecked();
    expect(screen.getByLabelText('Rule …, 3 headings')).not.toBeChecked();
    expect(screen.getByText('Rule 1 · Rule 2 · Rule 3')).toBeOnTheScreen();
  });

  it('numbers a name that two groups share', async () => {
    const proposal = buildProposal(RULE_BOOK_ROWS, ['Part']);
    proposal.groups[1].description = proposal.groups[0].description;
    await resumeProposal(proposal);

    await pressControl('1 of 3 groups');

    expect(screen.getByText('Part …, style 2')).toBeOnTheScreen();
  });

  it('makes a newly ticked group the parent of a lower one', async () => {
    const app = await resumeProposal(buildProposal(RULE_BOOK_ROWS, ['Rule']));

    await pressControls(['1 of 3 groups', 'Part …, 2 headings', 'Done · 5 bookmarks']);
    await pressControl('Add 5 bookmarks');

    expect(readSavedOutline(app)).toEqual(PARTS_WITH_RULES);
  });

  it('moves a group up a level', async () => {
    const app = await resumeProposal(buildProposal(RULE_BOOK_ROWS, ['Part', 'Rule']));

    await pressControls(['2 of 3 groups', 'Move Rule … up a level', 'Done · 5 bookmarks']);
    await pressControl('Add 5 bookmarks');

    expect(readSavedOutline(app)).toEqual(PARTS_WITH_RULES.map((line) => line.trim()));
  });

  it('disables a move that would change nothing', async () => {
    await resumeProposal(buildProposal(RULE_BOOK_ROWS, ['Part', 'Rule']));

    await pressControl('2 of 3 groups');

    expect(screen.getByLabelText('Move Rule … down a level')).toBeDisabled();
  });
});
