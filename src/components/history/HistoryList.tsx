import { useMemo } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { groupByDay } from '../../services/identifications/groupByDay';
import type { Identification } from '../../services/identifications/identification';
import { spacing } from '../ui/theme';
import { DayHeading } from './DayHeading';
import { HistoryRow } from './HistoryRow';

export function HistoryList({ identifications }: { identifications: Identification[] }) {
  const sections = useMemo(() => groupByDay(identifications), [identifications]);
  return (
    <SectionList
      sections={sections}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <HistoryRow identification={item} />}
      renderSectionHeader={({ section }) => <DayHeading day={section.day} />}
      stickySectionHeadersEnabled={false}
      windowSize={7}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
});
