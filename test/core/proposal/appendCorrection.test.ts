import { appendCorrection } from '@/core/proposal/appendCorrection';

function setTitle(order, title) {
  return { kind: 'setTitle', order, title };
}

describe('appendCorrection', () => {
  it('keeps only the last title of each entry', () => {
    const corrections = appendCorrection(
      [setTitle(1, 'Ti'), setTitle(2, 'Waves')],
      setTitle(1, 'Tid'),
    );

    expect(corrections).toEqual([setTitle(2, 'Waves'), setTitle(1, 'Tid')]);
  });

  it('cancels a move of a group with the opposite move', () => {
    const move = { kind: 'moveGroup', groupId: 'Rule', direction: 'up' };

    expect(appendCorrection([move], { ...move, direction: 'down' })).toEqual([]);
  });
});
