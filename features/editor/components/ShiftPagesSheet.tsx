import type { ReactElement } from 'react';

import { Sheet } from '@/components/Sheet';
import { useEditorActions, useEditorStore } from '@/hooks/useEditorStore';

import { ShiftPagesForm } from './ShiftPagesForm';

export function ShiftPagesSheet(): ReactElement {
  const { setPrompt } = useEditorActions();
  const offset = useEditorStore(({ prompt }) =>
    prompt?.kind === 'shiftPages' ? prompt.offset : null,
  );
  return (
    <Sheet isVisible={offset !== null} title="Shift pages" onClose={() => setPrompt(null)}>
      <ShiftPagesForm initialOffset={offset ?? 0} />
    </Sheet>
  );
}
