import { valibotResolver } from '@hookform/resolvers/valibot';
import { Controller, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';

import {
  Field,
  FormTextField,
  GradeBadge,
  ListCard,
  RadioRow,
  SegmentedControl,
  Text,
} from '@/components/ui';
import { i18n } from '@/locales';
import type { Player, Profile } from '@/services/api/types';
import { createTextSchema } from '@/utils/validation';

const MAX_NAME_LENGTH = 20;
const GENDERS = ['M', 'F', 'unspecified'] as const;
const GRADES = ['A', 'B', 'C', 'D', 'E'] as const;

const profileSchema = v.object({
  displayName: createTextSchema(2, MAX_NAME_LENGTH, i18n.t('auth.profile.displayNameInvalid')),
  gender: v.picklist(GENDERS),
  grade: v.picklist(GRADES, i18n.t('auth.profile.gradeRequired')),
});

/** The state of a `ProfileForm`. The caller renders the submit button with `handleSubmit`. */
export function useProfileForm(
  player?: Pick<Player, 'displayName' | 'gender' | 'grade'>,
): UseFormReturn<Profile> {
  return useForm<Profile>({
    resolver: valibotResolver(profileSchema),
    defaultValues: {
      displayName: player?.displayName ?? '',
      gender: player?.gender ?? 'unspecified',
      grade: player?.grade ?? undefined,
    },
  });
}

interface ProfileFormProps {
  form: UseFormReturn<Profile>;
  /** Turns off autofill, which would offer the user's own name. */
  isGuest?: boolean;
}

/** The name, gender and grade fields of a user or a guest. */
export function ProfileForm({ form: { control }, isGuest }: ProfileFormProps) {
  const { t } = useTranslation();
  const genderOptions = GENDERS.map((value) => ({
    value,
    label: t(`auth.profile.genders.${value}`),
  }));

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.profile.displayName')}
        counterLimit={MAX_NAME_LENGTH}
        autoComplete={isGuest ? 'off' : 'name'}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="gender"
        render={({ field }) => (
          <Field label={t('auth.profile.gender')} hint={t('auth.profile.genderHint')}>
            <SegmentedControl
              label={t('auth.profile.gender')}
              options={genderOptions}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="grade"
        render={({ field, fieldState }) => (
          <Field label={t('auth.profile.grade')}>
            {fieldState.error && (
              <Text role="alert" variant="caption" color="danger">
                {fieldState.error.message}
              </Text>
            )}
            <View role="radiogroup" aria-label={t('auth.profile.grade')}>
              <ListCard>
                {GRADES.map((grade) => (
                  <RadioRow
                    key={grade}
                    leading={<GradeBadge grade={grade} size={28} />}
                    title={t(`auth.profile.grades.${grade}.name`)}
                    subtitle={t(`auth.profile.grades.${grade}.description`)}
                    isSelected={field.value === grade}
                    onPress={() => field.onChange(grade)}
                  />
                ))}
              </ListCard>
            </View>
          </Field>
        )}
      />
    </>
  );
}
