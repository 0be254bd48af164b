import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, FormSwitchRow, ListCard, RadioRow, SegmentedControl } from '@/components/ui';

import {
  FORMATS,
  GAME_TYPES,
  OPTIONAL_CAPS,
  TARGET_POINTS,
  type SessionFormValues,
} from './sessionForm';

interface GameFieldsProps {
  control: Control<SessionFormValues>;
  /** Format and game type cannot change once the session has a game. */
  isFormatLocked: boolean;
}

export function GameFields({ control, isFormatLocked }: GameFieldsProps) {
  const { t } = useTranslation();
  const { field: format } = useController({ control, name: 'format' });
  const { field: gameType } = useController({ control, name: 'gameType' });
  const { field: targetPoints } = useController({ control, name: 'targetPoints' });
  const cap = OPTIONAL_CAPS[targetPoints.value];

  return (
    <>
      <Field
        label={t('sessions.editor.format')}
        hint={isFormatLocked ? t('errors.codes.FORMAT_LOCKED') : undefined}
      >
        <View role="radiogroup" aria-label={t('sessions.editor.format')}>
          <ListCard>
            {(isFormatLocked ? [format.value] : FORMATS).map((value) => (
              <RadioRow
                key={value}
                title={t(`sessions.formats.${value}`)}
                subtitle={t(`sessions.formatHints.${value}`)}
                isSelected={format.value === value}
                onPress={() => format.onChange(value)}
              />
            ))}
          </ListCard>
        </View>
      </Field>
      <Field label={t('sessions.editor.gameType')}>
        <SegmentedControl
          label={t('sessions.editor.gameType')}
          options={GAME_TYPES.map((value) => ({ value, label: t(`sessions.gameTypes.${value}`) }))}
          value={gameType.value}
          isDisabled={isFormatLocked}
          onChange={gameType.onChange}
        />
      </Field>
      <Field
        label={t('sessions.editor.targetPoints')}
        hint={cap === null ? t('sessions.editor.standardCap') : undefined}
      >
        <SegmentedControl
          label={t('sessions.editor.targetPoints')}
          options={TARGET_POINTS.map((value) => ({ value, label: String(value) }))}
          value={targetPoints.value}
          onChange={targetPoints.onChange}
        />
      </Field>
      <ListCard>
        {cap !== null && (
          <FormSwitchRow
            control={control}
            name="isScoreCapped"
            title={t('sessions.editor.cap', { cap })}
            subtitle={t('sessions.editor.capHint')}
          />
        )}
        <FormSwitchRow
          control={control}
          name="isMixEnabled"
          title={t('sessions.editor.mixPlayers')}
          subtitle={t('sessions.editor.mixPlayersHint')}
        />
        <FormSwitchRow
          control={control}
          name="isAutoFillEnabled"
          title={t('sessions.editor.autoFill')}
          subtitle={t('sessions.editor.autoFillHint')}
        />
      </ListCard>
    </>
  );
}
