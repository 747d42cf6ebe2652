import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/controls/Button';
import { useEditorActions } from '@/hooks/useEditorStore';

export function DoneButton(): ReactElement {
  const { closeItemDetail } = useEditorActions();

  function handlePress(): void {
    Keyboard.dismiss();
    closeItemDetail();
  }

  return <Button label="Done" variant="plain" size="medium" onPress={handlePress} />;
}
