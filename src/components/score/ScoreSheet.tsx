import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, BottomSheet, Button, ErrorBanner, TextField } from '@/components/ui';
import { fonts, spacing } from '@/constants/theme';
import {
  formatScore,
  getWinningSide,
  isReachableScore,
  type Score,
  type ScoringRules,
} from '@/utils/scoring';

interface ScoreFormProps {
  /** The players of each side, which label the two fields. */
  labelA: string;
  labelB: string;
  rules: ScoringRules;
  initialScore?: Score;
  submitLabel: string;
  isPending?: boolean;
  error?: unknown;
  onSubmit: (score: Score) => void;
}

function parsePoints(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  return /^\d{1,2}$/.test(digits) ? Number(digits) : null;
}

export function ScoreForm({
  labelA,
  labelB,
  rules,
  initialScore,
  submitLabel,
  isPending,
  error,
  onSubmit,
}: ScoreFormProps) {
  const { t } = useTranslation();
  const [textA, setTextA] = useState(String(initialScore?.scoreA ?? ''));
  const [textB, setTextB] = useState(String(initialScore?.scoreB ?? ''));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const scoreA = parsePoints(textA);
  const scoreB = parsePoints(textB);
  const score = scoreA !== null && scoreB !== null ? { scoreA, scoreB } : null;
  const isReachable = score !== null && isReachableScore(score, rules);

  function submitScore() {
    setHasSubmitted(true);
    if (score && isReachable) onSubmit(score);
  }

  function renderField(
    label: string,
    text: string,
    setText: (text: string) => void,
    autoFocus: boolean,
  ) {
    return (
      <View style={styles.field}>
        <TextField
          label={label}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitScore}
          error={hasSubmitted && parsePoints(text) === null ? t('score.form.required') : undefined}
          inputMode="numeric"
          maxLength={2}
          autoFocus={autoFocus}
          selectTextOnFocus
          style={styles.input}
        />
      </View>
    );
  }

  return (
    <View style={styles.form}>
      <View style={styles.fields}>
        {renderField(labelA, textA, setTextA, true)}
        {renderField(labelB, textB, setTextB, false)}
      </View>
      {score && !isReachable && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={t('score.form.unreachable', {
            score: formatScore(score),
            target: rules.targetPoints,
          })}
        />
      )}
      {score && isReachable && getWinningSide({ ...rules, ...score }) === null && (
        <Banner
          tone="neutral"
          icon="information-outline"
          message={t('score.form.unfinished', { target: rules.targetPoints })}
        />
      )}
      <ErrorBanner error={error} />
      <Button label={submitLabel} isPending={isPending} onPress={submitScore} />
    </View>
  );
}

/** Asks for a typed score, and refuses one that the game cannot reach. */
export function ScoreSheet({
  title,
  onClose,
  ...formProps
}: ScoreFormProps & { title: string; onClose: () => void }) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <ScoreForm {...formProps} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  fields: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  field: { flex: 1 },
  input: { height: 72, fontFamily: fonts.extrabold, fontSize: 36, textAlign: 'center' },
});
