import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SectionLabel } from '../ui/SectionLabel';
import { spacing } from '../ui/theme';

export function DayHeading({ day }: { day: Date }) {
  const { t } = useTranslation('history');

  function formatDay(): string {
    if (isToday(day)) return t('today');
    if (isYesterday(day)) return t('yesterday');
    return format(day, isThisYear(day) ? 'EEEE, d MMMM' : 'd MMMM yyyy');
  }

  return <SectionLabel style={styles.heading}>{formatDay()}</SectionLabel>;
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.screen, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
