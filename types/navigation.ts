import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The routes above `Editor` without a `draftId` work on the draft in the editor store. */
interface RouteParameters {
  Library: undefined;
  Editor: { draftId: string };
  Validation: undefined;
  PasteList: undefined;
  Detect: undefined;
  /** `selectedOrder` is the `ProposalEntry.order` of the row to select. */
  Review: { selectedOrder?: number } | undefined;
  /** Without `pageNumber`, opens at the viewer's page. */
  PickHeading: { pageNumber?: number } | undefined;
  FindSimilar: { itemId: string };
  NewVersion: { draftId: string; previousDraftId: string };
  Export: undefined;
  /** Without `draftId`, lists the exports of all drafts. */
  ExportHistory: { draftId?: string };
  ExportPreview: { recordId: string };
}

/** A mapped type, because React Navigation needs an implicit index signature. */
export type RootStackParamList = Pick<RouteParameters, keyof RouteParameters>;

export type RouteProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
