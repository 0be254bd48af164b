import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { formatShortMonth, formatWeekday } from '@/utils/dates';

interface DateBlockProps {
  date: string;
  /** Past sessions are told apart by month, upcoming ones by weekday. */
  isPast?: boolean;
}

export function DateBlock({ date, isPast }: DateBlockProps) {
  return (
    <View style={styles.block}>
      <Text variant="small" color={isPast ? 'textSecondary' : 'primary'} style={styles.caption}>
        {isPast ? formatShortMonth(date) : formatWeekday(date)}
      </Text>
      <Text variant="title" style={styles.day}>
        {new Date(date).getDate()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { minWidth: 44, alignItems: 'center' },
  caption: { textTransform: 'uppercase' },
  day: { lineHeight: 24 },
});
