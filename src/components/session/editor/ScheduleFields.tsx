import { isSameDay } from 'date-fns/isSameDay';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateTimeField, FormSwitchRow, FormTextField, ListCard, Row } from '@/components/ui';

import { getEndsAt, type SessionFormValues } from './sessionForm';

export function ScheduleFields({ control }: { control: Control<SessionFormValues> }) {
  const { t } = useTranslation();
  const { field: startsAt } = useController({
    control,
    name: 'startsAt',
    rules: { deps: 'endTime' },
  });
  const { field: endTime, fieldState: endTimeState } = useController({ control, name: 'endTime' });
  const endsSameDay = isSameDay(startsAt.value, getEndsAt(startsAt.value, endTime.value));

  return (
    <>
      <DateTimeField
        label={t('sessions.editor.date')}
        mode="date"
        value={startsAt.value}
        onChange={startsAt.onChange}
      />
      <Row gap="md" style={styles.times}>
        <DateTimeField
          label={t('sessions.editor.startTime')}
          mode="time"
          value={startsAt.value}
          onChange={startsAt.onChange}
          style={styles.time}
        />
        <DateTimeField
          label={t('sessions.editor.endTime')}
          mode="time"
          value={endTime.value}
          hint={endsSameDay ? undefined : t('sessions.editor.endsNextDay')}
          error={endTimeState.error?.message}
          onChange={endTime.onChange}
          style={styles.time}
        />
      </Row>
      <FormTextField
        control={control}
        name="venue"
        label={t('sessions.editor.venue')}
        placeholder={t('sessions.editor.venuePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <ListCard>
        <FormSwitchRow
          control={control}
          name="isRepeatedWeekly"
          title={t('sessions.editor.repeat')}
          subtitle={t('sessions.editor.repeatHint')}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ times: { alignItems: 'flex-start' }, time: { flex: 1 } });
