import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { useBackButton } from '@/hooks/useBackButton';
import { createStyles } from '@/hooks/useTheme';
import { hideToast } from '@/store/overlays';

/*
 * Sheets and dialogs are views above the navigator, not native modals. iOS presents one modal at a
 * time and draws it over toasts; views can stack and follow each other freely.
 */
const useLayers = create<Record<string, ReactNode>>(() => ({}));

/** Wraps the navigator, and hides everything under the top layer from screen readers. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const layers = Object.entries(useLayers());
  return (
    <>
      {/* Without `collapsable`, toggling `aria-hidden` would re-parent the native views. */}
      <View collapsable={false} aria-hidden={layers.length > 0} style={styles.fill}>
        {children}
      </View>
      {layers.map(([id, layer], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < layers.length - 1}
          style={StyleSheet.absoluteFill}
        >
          {layer}
        </View>
      ))}
    </>
  );
}

interface OverlayProps {
  placement: 'center' | 'flex-end';
  /** Called by a tap on the scrim, the Android back button and the VoiceOver escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Shows `children` over a scrim in the `OverlayHost` for as long as it is mounted. */
export function Overlay({ placement, onDismiss, children }: OverlayProps) {
  const id = useId();
  const styles = useStyles();
  useBackButton(onDismiss);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    // An earlier toast would cover the new sheet's fields.
    hideToast();
    return () => useLayers.setState(({ [id]: _removed, ...layers }) => layers, true);
  }, [id]);

  useLayoutEffect(() => {
    useLayers.setState({
      [id]: (
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <View
            onAccessibilityEscape={onDismiss}
            style={[styles.fill, { justifyContent: placement }]}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onDismiss}
              style={StyleSheet.absoluteFill}
            />
            {children}
          </View>
        </KeyboardAvoidingView>
      ),
    });
  });

  return null;
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { flex: 1, overflow: 'hidden', backgroundColor: colors.scrim },
}));
