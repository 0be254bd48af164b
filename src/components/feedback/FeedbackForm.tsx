import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import * as v from 'valibot';

import {
  Button,
  ErrorBanner,
  Field,
  FormTextField,
  goBack,
  SegmentedControl,
} from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { sendOrReportQueued } from '@/hooks/useFeedback';
import { i18n } from '@/locales';
import {
  enqueueFeedback,
  FEEDBACK_CATEGORIES,
  type FeedbackDraft,
  type UnsentFeedback,
} from '@/store/feedbackQueueStore';
import { createTextSchema } from '@/utils/validation';

const MESSAGE_LENGTH = { min: 10, max: 2000 };

const feedbackSchema = v.object({
  category: v.picklist(FEEDBACK_CATEGORIES),
  message: createTextSchema(
    MESSAGE_LENGTH.min,
    MESSAGE_LENGTH.max,
    i18n.t('feedback.messageInvalid', MESSAGE_LENGTH),
  ),
});

interface FeedbackFormProps {
  /** A refused message to correct. Sending replaces it and closes the screen. */
  editedEntry?: UnsentFeedback;
}

export function FeedbackForm({ editedEntry }: FeedbackFormProps) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, reset } = useForm<FeedbackDraft>({
    resolver: valibotResolver(feedbackSchema),
    defaultValues: {
      category: editedEntry?.category ?? 'suggestion',
      message: editedEntry?.message ?? '',
    },
  });
  const { field: category } = useController({ control, name: 'category' });
  const allowLeaving = useDiscardGuard(formState.dirtyFields.message === true);

  const enqueue = useMutation({
    mutationFn: (draft: FeedbackDraft) => enqueueFeedback(draft, editedEntry?.id),
    onSuccess(id) {
      Keyboard.dismiss();
      void sendOrReportQueued(id);
      if (editedEntry) {
        allowLeaving();
        goBack();
      } else {
        reset();
      }
    },
  });

  return (
    <>
      <Field label={t('feedback.category')}>
        <SegmentedControl
          label={t('feedback.category')}
          options={FEEDBACK_CATEGORIES.map((value) => ({
            value,
            label: t(`feedback.categories.${value}`),
          }))}
          value={category.value}
          onChange={category.onChange}
        />
      </Field>
      <FormTextField
        multiline
        control={control}
        name="message"
        label={t('feedback.message')}
        hint={t('feedback.messageHint', MESSAGE_LENGTH)}
        placeholder={t(`feedback.placeholders.${category.value}`)}
        counterLimit={MESSAGE_LENGTH.max}
        style={styles.message}
      />
      <ErrorBanner error={enqueue.error} />
      <Button
        icon="send"
        label={t('feedback.send')}
        isPending={formState.isSubmitting || enqueue.isPending}
        onPress={handleSubmit((draft) => enqueue.mutate(draft))}
      />
    </>
  );
}

// A long message scrolls inside the field, so that the cursor stays above the keyboard.
const styles = StyleSheet.create({ message: { maxHeight: 180 } });
