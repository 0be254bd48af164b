import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, Field, FormTextField, Row } from '@/components/ui';

import { listCourts, type SessionFormValues } from './sessionForm';

interface CourtFieldsProps {
  control: Control<SessionFormValues>;
  courtCount: number;
}

export function CourtFields({ control, courtCount }: CourtFieldsProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'courts' });
  const allCourts = listCourts(courtCount);

  function toggleCourt(toggledCourt: number) {
    field.onChange(
      allCourts.filter((court) => field.value.includes(court) !== (court === toggledCourt)),
    );
  }

  return (
    <>
      <Field label={t('sessions.editor.courts')} error={fieldState.error?.message}>
        <Row isWrapping>
          {allCourts.map((court) => (
            <Chip
              key={court}
              label={String(court)}
              accessibilityLabel={t('sessions.editor.court', { court })}
              isSelected={field.value.includes(court)}
              onPress={() => toggleCourt(court)}
            />
          ))}
        </Row>
      </Field>
      <FormTextField
        control={control}
        name="capacity"
        label={t('sessions.editor.capacity')}
        hint={t('sessions.editor.capacityHint')}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
      />
    </>
  );
}
