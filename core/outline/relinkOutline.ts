import type { Outline, OutlineNode } from './types';

/**
 * Recomputes `parentId` and `position` from the order and levels of `nodes`. An unchanged node
 * keeps its identity, so that undo snapshots share it and its row does not render again.
 */
export function relinkOutline(nodes: Outline): OutlineNode[] {
  const lastIdByLevel: (string | null)[] = [null];
  const childCountByLevel = [0];
  return nodes.map((node) => {
    const parentLevel = node.level - 1;
    const parentId = lastIdByLevel[parentLevel] ?? null;
    const position = childCountByLevel[parentLevel] ?? 0;
    childCountByLevel[parentLevel] = position + 1;
    childCountByLevel[node.level] = 0;
    lastIdByLevel[node.level] = node.id;
    const isUnchanged = node.parentId === parentId && node.position === position;
    return isUnchanged ? node : { ...node, parentId, position };
  });
}
