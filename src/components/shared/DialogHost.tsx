import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button, Overlay, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { useOverlayStore, type Dialog } from '@/store/overlays';

export function DialogHost() {
  const dialog = useOverlayStore((state) => state.dialogs[0]);
  return dialog && <DialogCard {...dialog} />;
}

export function DialogCard(dialog: Dialog) {
  const { t } = useTranslation();
  const styles = useStyles();

  const { title, message, choices, cancelLabel = t('common.cancel'), close } = dialog;
  return (
    <Overlay placement="center" onDismiss={() => close(null)}>
      <View role="dialog" aria-label={title} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          {message ? <Text color="textMuted">{message}</Text> : null}
          <View style={styles.buttons}>
            {choices.map(({ value, label, variant }, index) => (
              <Button
                key={value}
                label={label}
                variant={variant ?? (index === 0 ? 'primary' : 'secondary')}
                onPress={() => close(index)}
              />
            ))}
            {cancelLabel !== null && (
              <Button variant="text" label={cancelLabel} onPress={() => close(null)} />
            )}
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  dialog: {
    width: '88%',
    maxWidth: 360,
    maxHeight: '80%',
    alignSelf: 'center',
    borderRadius: spacing.xl,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.lg },
  title: { fontSize: 20, lineHeight: 26 },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
}));
