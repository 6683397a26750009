import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '@/context/I18nContext';
import { createStyleHook } from '@/context/ThemeContext';
import { joinDetails } from '@/i18n/formatter';
import { BAND_START_DAYS, getNextBandStartDays } from '@/lib/dating/bands';
import type { PatientListEntry, PatientSection } from '@/lib/patients/patientList';
import { RADII, SPACING } from '@/theme/metrics';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { CONTENT_BOTTOM_PADDING, ScreenFrame } from '../ui/Screen';
import { SectionTitle } from '../ui/SectionTitle';

/** Rows this far beyond each edge stay mounted, and each one adds to the cost of a keystroke. */
const DRAW_DISTANCE = 125;

type ListItem = PatientSection | PatientListEntry;

function isRow(item: ListItem | undefined): item is PatientListEntry {
  return item !== undefined && 'patient' in item;
}

function getItemKey(item: ListItem): string {
  return isRow(item) ? `patient:${item.patient.id}` : item.group;
}

function getItemType(item: ListItem): string {
  return isRow(item) ? 'row' : 'title';
}

function GroupTitle({ section: { group, entries } }: { section: PatientSection }) {
  const { t, formatGaRange } = useI18n();
  const count = String(entries.length);
  if (group === 'noActivePregnancy') {
    return <SectionTitle title={t.stages[group]} detail={count} color="textSecondary" />;
  }
  const nextStartDays = getNextBandStartDays(group);
  const range = formatGaRange(BAND_START_DAYS[group], nextStartDays && nextStartDays - 1);
  return <SectionTitle title={t.stages[group]} detail={joinDetails(range, count)} color={group} />;
}

export function NoMatchState({ onShowAll }: { onShowAll: () => void }) {
  const { noMatchTitle, noMatchMessage, showAll } = useI18n().t.patients;
  return (
    <EmptyState icon="search-outline" title={noMatchTitle} message={noMatchMessage}>
      <Button variant="secondary" label={showAll} onPress={onShowAll} />
    </EmptyState>
  );
}

type PatientListProps = {
  sections: PatientSection[];
  renderRow: (entry: PatientListEntry) => ReactElement;
  /** Pinned above the list. */
  header: ReactNode;
  /** Scrolls with the list, before its first section. */
  leadingContent: ReactNode;
  emptyState: ReactElement;
  /** The list returns to its start when this value changes. */
  scrollResetKey: string;
};

/** A screen of patients by band. Only the rows in view are mounted. */
export function PatientList(props: PatientListProps) {
  const { sections, renderRow, header, leadingContent, emptyState, scrollResetKey } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const list = useRef<FlashListRef<ListItem>>(null);
  const items = useMemo(
    () => sections.reduce<ListItem[]>((all, section) => all.concat(section, section.entries), []),
    [sections],
  );

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function renderItem({ item, index }: ListRenderItemInfo<ListItem>) {
    if (!isRow(item)) {
      return (
        <View style={styles.title}>
          <GroupTitle section={item} />
        </View>
      );
    }
    const isFirst = !isRow(items[index - 1]);
    const isLast = !isRow(items[index + 1]);
    return (
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {renderRow(item)}
      </View>
    );
  }

  return (
    <ScreenFrame>
      <View style={styles.header}>{header}</View>
      <FlashList
        ref={list}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={<View style={styles.leadingContent}>{leadingContent}</View>}
        ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingBottom: CONTENT_BOTTOM_PADDING + insets.bottom,
        }}
      />
    </ScreenFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    gap: SPACING.cardGap,
  },
  leadingContent: { paddingTop: SPACING.xs, gap: SPACING.md },
  emptyState: { paddingTop: SPACING.xl },
  title: { paddingTop: SPACING.md, paddingBottom: 10 },
  row: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
