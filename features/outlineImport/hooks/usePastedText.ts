import { useState } from 'react';

import { useOpenDraft } from '@/hooks/useEditorStore';
import { useServices } from '@/hooks/useServices';
import { readPastedText, savePastedText } from '@/services/drafts/pastedText';

interface PastedText {
  text: string;
  hasSaveFailed: boolean;
  changeText: (text: string) => void;
}

/** The open draft's list text. Each change is saved at once, because users leave to copy more. */
export function usePastedText(): PastedText {
  const { storage } = useServices();
  const draftId = useOpenDraft().id;
  const [text, setText] = useState(() => readPastedText(storage, draftId));
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function changeText(newText: string): void {
    setText(newText);
    try {
      savePastedText(storage, draftId, newText);
      setHasSaveFailed(false);
    } catch {
      setHasSaveFailed(true);
    }
  }

  return { text, hasSaveFailed, changeText };
}
