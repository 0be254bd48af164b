import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { fonts, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { formatLongDate, formatTime } from '@/utils/dates';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface PickerProps {
  label: string;
  /** A `date` field keeps the time of `value`, and a `time` field keeps its date. */
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
}

export function DateTimeField({
  hint,
  error,
  style,
  ...props
}: PickerProps & Pick<FieldProps, 'hint' | 'error' | 'style'>) {
  return (
    <Field label={props.label} hint={hint} error={error} style={style}>
      {Platform.OS === 'web' ? <BrowserPicker {...props} /> : <NativePicker {...props} />}
    </Field>
  );
}

/** Opens the system dialog on Android and a sheet with the system picker on iOS. */
function NativePicker({ label, mode, value, minimumDate, onChange }: PickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const valueText = mode === 'date' ? formatLongDate(value) : formatTime(value);
  const pickerProps = {
    mode,
    value,
    minimumDate,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };
  const closeSheet = () => setIsSheetVisible(false);

  function openPicker() {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsSheetVisible(true);
  }

  return (
    <>
      <Pressable
        aria-label={label}
        aria-valuetext={valueText}
        onPress={openPicker}
        style={[inputStyles.box, styles.row]}
      >
        <Text variant="heading" weight="regular" style={styles.value}>
          {valueText}
        </Text>
        <Icon name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'} color="primary" />
      </Pressable>
      <BottomSheet
        isVisible={isSheetVisible}
        title={label}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <DateTimePicker
          {...pickerProps}
          display={mode === 'date' ? 'inline' : 'spinner'}
          accentColor={colors.primary}
          style={styles.picker}
        />
      </BottomSheet>
    </>
  );
}

/** The picker library has no browser implementation. */
function BrowserPicker({ label, mode, value, onChange }: PickerProps) {
  const { colors, isDark } = useTheme();
  const inputStyles = useInputStyles();
  const parts = { date: lightFormat(value, 'yyyy-MM-dd'), time: lightFormat(value, 'HH:mm') };

  function changePart(text: string) {
    const nextValue = new Date(mode === 'date' ? `${text}T${parts.time}` : `${parts.date}T${text}`);
    if (!Number.isNaN(nextValue.getTime())) onChange(nextValue);
  }

  return (
    <View style={[inputStyles.box, styles.row]}>
      <input
        type={mode}
        aria-label={label}
        value={parts[mode]}
        onChange={(event) => changePart(event.target.value)}
        style={{
          width: '100%',
          height: 44,
          border: 0,
          background: 'none',
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: `16px ${fonts.regular}`,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
  picker: { alignSelf: 'center' },
});
