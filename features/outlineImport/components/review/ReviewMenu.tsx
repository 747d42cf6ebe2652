import { useRef, useState, type ReactElement } from 'react';

import { HeaderButton } from '@/components/controls/HeaderButton';
import { Dialog } from '@/components/modals/Dialog';
import { MenuSheet, type MenuAction } from '@/components/modals/MenuSheet';
import type { CorrectedProposal } from '@/core/proposal/applyCorrections';
import type { OutlineProposal } from '@/core/proposal/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { useReviewActions } from '../../hooks/useReviewActions';

const PAGE_ACTION_TEXTS = {
  found: {
    label: 'Let Capitula find the pages',
    description: 'Returns to the pages that it found',
  },
  listed: { label: 'These are PDF page numbers', description: 'Uses each listed number as it is' },
  previous: { label: 'Keep the old page numbers', description: 'Moves no bookmark' },
};

interface ReviewMenuProps {
  source: OutlineProposal['source'];
  corrected: CorrectedProposal;
}

export function ReviewMenu({ source, corrected }: ReviewMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const { addCorrection, discardReview } = useReviewActions();
  const [openModal, setOpenModal] = useState<'menu' | 'discard' | null>(null);
  const isDiscardConfirmedRef = useRef(false);
  const { entries, hasPhysicalPages } = corrected;
  const hasPageNumbers = entries.some(({ guess }) => typeof guess.printedPage === 'number');

  const sourcePages = source.kind === 'previousVersion' ? 'previous' : 'listed';
  const pageAction: MenuAction = {
    icon: 'pin',
    ...PAGE_ACTION_TEXTS[hasPhysicalPages ? 'found' : sourcePages],
    onPress: () => addCorrection({ kind: 'physicalPages', isEnabled: !hasPhysicalPages }),
  };
  const discardAction: MenuAction = {
    icon: 'delete-outline',
    label: 'Discard this review',
    isDestructive: true,
    onPress: () => setOpenModal('discard'),
  };

  function handleConfirmDiscard(): void {
    isDiscardConfirmedRef.current = true;
    setOpenModal(null);
  }

  function handleDialogClosed(): void {
    if (!isDiscardConfirmedRef.current) return;
    discardReview();
    navigation.goBack();
  }

  return (
    <>
      <HeaderButton icon="more-horiz" label="Review menu" onPress={() => setOpenModal('menu')} />
      <MenuSheet
        isVisible={openModal === 'menu'}
        title="Review"
        actions={hasPageNumbers ? [pageAction, discardAction] : [discardAction]}
        onClose={() => setOpenModal(null)}
      />
      <Dialog
        isVisible={openModal === 'discard'}
        title="Discard this review?"
        message="The pages and ticks that you set here are lost. Your outline stays as it is."
        confirm={{ label: 'Discard', isDestructive: true, onPress: handleConfirmDiscard }}
        onClose={() => setOpenModal(null)}
        onClosed={handleDialogClosed}
      />
    </>
  );
}
