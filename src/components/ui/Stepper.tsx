import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** A labelled row whose buttons are named "Decrease <label>" and "Increase <label>". */
export function Stepper({ label, hint, value, min, max, onChange }: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function changeValue(nextValue: number) {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  }

  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        ) : null}
      </View>
      <View style={styles.control}>
        <IconButton
          icon="minus"
          color="primary"
          label={t('common.decrease', { label })}
          isDisabled={value <= min}
          onPress={() => changeValue(value - 1)}
        />
        <Text variant="heading" align="center" isTabular style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon="plus"
          color="primary"
          label={t('common.increase', { label })}
          isDisabled={value >= max}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.button,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  value: { minWidth: 32 },
}));
