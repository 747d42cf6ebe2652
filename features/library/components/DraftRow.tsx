import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { SpringPressable } from '@/components/controls/SpringPressable';
import { AppText } from '@/components/display/AppText';
import { FileTile } from '@/components/display/FileTile';
import { StatusBadge } from '@/components/display/StatusBadge';
import { SPACING, type StatusTone } from '@/constants/theme';
import type { ValidationState } from '@/core/outline/types';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { Draft } from '@/services/drafts/draftSchema';
import { formatRelativeTime } from '@/utils/formatDate';
import { formatCount } from '@/utils/formatText';

const BADGE_BY_STATE: Record<ValidationState, { tone: StatusTone; label: string } | null> = {
  ok: { tone: 'success', label: 'OK' },
  warnings: { tone: 'warning', label: 'Warnings' },
  errors: { tone: 'error', label: 'Errors' },
  unchecked: null,
};

interface DraftRowProps {
  draft: Draft;
  now: Date;
  onOpen: (draft: Draft) => void;
  onOpenMenu: (draft: Draft) => void;
}

export function DraftRow({ draft, now, onOpen, onOpenMenu }: DraftRowProps): ReactElement {
  const hasTrailingBadge = !useIsNarrow();
  const badge = BADGE_BY_STATE[draft.validationState];
  const counts = [formatCount(draft.pageCount, 'page'), formatCount(draft.itemCount, 'item')];
  const editTime = `Edited ${formatRelativeTime(new Date(draft.updatedAt), now)}`;

  return (
    <View style={styles.row}>
      <SpringPressable
        isRow
        aria-label={[draft.name, ...counts, editTime, badge?.label].filter(Boolean).join(', ')}
        onPress={() => onOpen(draft)}
        style={styles.main}
      >
        <FileTile kind="pdf" />
        <View style={[styles.details, hasTrailingBadge && styles.detailsRow]}>
          <View style={styles.texts}>
            <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
              {draft.name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {counts.join(' · ')}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {editTime}
            </AppText>
          </View>
          {badge && (
            <View style={styles.badge}>
              <StatusBadge {...badge} />
            </View>
          )}
        </View>
      </SpringPressable>
      <IconButton
        icon="more-vert"
        label={`Options for ${draft.name}`}
        onPress={() => onOpenMenu(draft)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 72,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  details: { flex: 1, gap: 6 },
  detailsRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  texts: { flexShrink: 1, gap: 2 },
  badge: { flexDirection: 'row' },
});
