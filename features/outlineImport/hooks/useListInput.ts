import { useState } from 'react';

import type { MenuAction } from '@/components/modals/MenuSheet';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { replaceListText } from '@/stores/proposalStores';

import { appendList, appendText, parseOrNull } from '../appendList';
import { readClipboardText, readPickedText, type IncomingText } from '../listText';

interface ListInput {
  isReading: boolean;
  /** The text that was last pasted or read from a file. */
  incoming: IncomingText;
  /** The user must choose between `choices` for `incoming`. */
  isChoosing: boolean;
  choices: MenuAction[];
  closeChoice: () => void;
  pasteText: () => void;
  chooseFile: () => void;
  appendLines: (lines: readonly string[]) => void;
}

/** The ways to fill the list other than typing. */
export function useListInput(onError: (error: unknown) => void): ListInput {
  const { clipboard, filePicker } = useServices();
  const stores = useStores();
  const [isReading, setIsReading] = useState(false);
  const [isChoosing, setIsChoosing] = useState(false);
  const [incoming, setIncoming] = useState<IncomingText>({ text: '' });

  function addText(addedText: string, combine: typeof appendText): void {
    const { value, setValue, flushChanges } = stores.listText.getState();
    try {
      setValue(combine(value, addedText));
      flushChanges();
    } catch (error) {
      onError(error);
    }
  }

  /** A paste usually continues the list. A file or a copied outline may be meant to replace it. */
  function receiveText(received: IncomingText | null): void {
    if (received === null) return;
    setIncoming(received);
    const hasText = stores.listText.getState().value.trim() !== '';
    if (
      hasText &&
      (received.fileName !== undefined || parseOrNull(received.text)?.hasPhysicalPages)
    ) {
      setIsChoosing(true);
    } else {
      addText(received.text, appendText);
    }
  }

  function readText(pendingText: Promise<IncomingText | null>): void {
    setIsReading(true);
    void pendingText.then(receiveText, onError).finally(() => setIsReading(false));
  }

  return {
    isReading,
    incoming,
    isChoosing,
    choices: [
      {
        icon: 'swap-horiz',
        label: 'Replace',
        description: 'Uses only the new list',
        onPress: () => replaceListText(stores, incoming.text),
      },
      {
        icon: 'playlist-add',
        label: 'Add',
        description: 'Puts the new list after your text',
        onPress: () => addText(incoming.text, appendList),
      },
    ],
    closeChoice: () => setIsChoosing(false),
    pasteText: () => readText(readClipboardText(clipboard)),
    chooseFile: () => readText(readPickedText(filePicker)),
    appendLines: (lines) => addText(lines.join('\n'), appendText),
  };
}
