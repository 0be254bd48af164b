import { BottomSheet, Icon, ListRow } from '@/components/ui';
import { hideActionSheet, useOverlayStore, type MenuAction } from '@/store/overlays';

export function ActionSheetHost() {
  const actionSheet = useOverlayStore((state) => state.actionSheet);
  if (!actionSheet) return null;

  const { title, subtitle, actions } = actionSheet;
  return (
    <BottomSheet title={title} subtitle={subtitle} isPadded={false} onClose={hideActionSheet}>
      {actions.map((action, index) => action && <ActionRow key={index} action={action} />)}
    </BottomSheet>
  );
}

function ActionRow({ action }: { action: MenuAction }) {
  const { label, description, icon, isDestructive, isSelected, disabledReason, onPress } = action;
  const subtitle = disabledReason ?? description;
  return (
    <ListRow
      aria-label={label}
      accessibilityHint={subtitle}
      accessibilityState={{ selected: isSelected }}
      title={label}
      subtitle={subtitle}
      icon={icon}
      isDestructive={isDestructive}
      disabled={Boolean(disabledReason)}
      trailing={isSelected ? <Icon name="check" color="primary" /> : null}
      isMuted={Boolean(disabledReason)}
      onPress={() => {
        hideActionSheet();
        onPress();
      }}
    />
  );
}
