import { useRef, useState, type ReactElement } from 'react';

import { HeaderButton } from '@/components/controls/HeaderButton';
import { Dialog } from '@/components/modals/Dialog';
import { MenuSheet, type MenuAction } from '@/components/modals/MenuSheet';
import type { CorrectedProposal } from '@/core/proposal/applyCorrections';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { useReviewActions } from '../../hooks/useReviewActions';

export function ReviewMenu({ corrected }: { corrected: CorrectedProposal }): ReactElement {
  const navigation = useAppNavigation();
  const { addCorrection, discardReview } = useReviewActions();
  const [openModal, setOpenModal] = useState<'menu' | 'discard' | null>(null);
  const isDiscardConfirmedRef = useRef(false);
  const { entries, hasPhysicalPages } = corrected;
  const hasPageNumbers = entries.some(({ guess }) => typeof guess.printedPage === 'number');

  const pageAction: MenuAction = {
    icon: 'pin',
    label: hasPhysicalPages ? 'Let Capitula find the pages' : 'These are PDF page numbers',
    description: hasPhysicalPages
      ? 'Returns to the pages that it found'
      : 'Uses each listed number as it is',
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
