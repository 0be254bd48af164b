import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, ErrorBanner, Row, Screen, ScreenHeader, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSaveSession } from '@/hooks/useSessions';
import type { GroupDetail, SessionDetail } from '@/services/api/types';
import { showToast } from '@/store/overlays';

import { CourtFields } from './CourtFields';
import { GameFields } from './GameFields';
import { ScheduleFields } from './ScheduleFields';
import { sessionFormSchema, toSessionForm, type SessionFormValues } from './sessionForm';

interface SessionEditorProps {
  group: GroupDetail;
  /** The session to edit. Without one the editor creates a session. */
  session?: SessionDetail;
  initialValues: SessionFormValues;
  onSaved: (sessionId: string) => void;
}

export function SessionEditor({ group, session, initialValues, onSaved }: SessionEditorProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm<SessionFormValues>({
    resolver: valibotResolver(sessionFormSchema),
    defaultValues: initialValues,
    // Untouched fields follow the server, so that saving undoes no other leader's change.
    values: session && initialValues,
    resetOptions: { keepDirtyValues: true },
  });
  const markSaved = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0);
  const isDraft = !session || session.status === 'draft';
  const saveSession = useSaveSession(group.id, session?.id, (sessionId, isPublished) => {
    const savedMessage = t(isDraft ? 'sessions.editor.draftSaved' : 'sessions.editor.saved');
    showToast(isPublished ? t('sessions.published') : savedMessage);
    markSaved();
    onSaved(sessionId);
  });

  function getSubmitProps(shouldPublish: boolean) {
    const isPending =
      saveSession.isPending && saveSession.variables.shouldPublish === shouldPublish;
    return {
      isPending,
      isDisabled: saveSession.isPending && !isPending,
      onPress: handleSubmit((values) =>
        saveSession.mutate({ form: toSessionForm(values), shouldPublish }),
      ),
    };
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(session ? 'sessions.edit' : 'sessions.editor.createTitle')}
          subtitle={group.name}
        />
      }
      footer={
        <>
          {Object.keys(formState.errors).length > 0 ? (
            <Banner
              tone="danger"
              icon="alert-circle-outline"
              message={t('sessions.editor.fixErrors')}
            />
          ) : (
            <ErrorBanner error={saveSession.error} />
          )}
          {isDraft ? (
            <Row>
              <Button
                variant="secondary"
                label={t('sessions.editor.saveDraft')}
                {...getSubmitProps(false)}
              />
              <Button
                label={t('sessions.publish')}
                style={styles.mainButton}
                {...getSubmitProps(true)}
              />
            </Row>
          ) : (
            <Button label={t('sessions.editor.saveChanges')} {...getSubmitProps(false)} />
          )}
        </>
      }
    >
      <View style={styles.form}>
        <ScheduleFields control={control} />
        <Text role="heading" variant="title" style={styles.heading}>
          {t('sessions.editor.courtsAndPlayers')}
        </Text>
        <CourtFields
          control={control}
          courtCount={Math.max(group.courtCount, ...initialValues.courts)}
        />
        <Text role="heading" variant="title" style={styles.heading}>
          {t('sessions.editor.games')}
        </Text>
        <GameFields control={control} isFormatLocked={session?.hasGames ?? false} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  heading: { marginTop: spacing.md, fontSize: 18, lineHeight: 24 },
  mainButton: { flex: 1 },
});
