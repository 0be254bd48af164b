import { create } from 'zustand';

import type glyphs from '@/constants/iconGlyphs.json';
import { getErrorMessage } from '@/services/api/errors';

interface Toast {
  message: string;
  tone: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface DialogChoice<Value extends string = string> {
  value: Value;
  label: string;
  variant?: 'primary' | 'secondary' | 'danger' | 'dangerOutline';
}

interface DialogOptions<Value extends string = string> {
  title: string;
  message?: string;
  choices: DialogChoice<Value>[];
  /** Defaults to "Cancel"; `null` removes the button. */
  cancelLabel?: string | null;
}

export interface Dialog extends DialogOptions {
  /** `choiceIndex` is null when the dialog is dismissed. */
  close: (choiceIndex: number | null) => void;
}

export interface MenuAction {
  label: string;
  description?: string;
  icon?: keyof typeof glyphs;
  isDestructive?: boolean;
  isSelected?: boolean;
  /** Disables the action and replaces `description`. */
  disabledReason?: string | null;
  onPress: () => unknown;
}

interface ActionSheet {
  title: string;
  subtitle?: string;
  /** Falsy entries are skipped, so that `condition && action` works. */
  actions: (MenuAction | false | null | undefined)[];
}

interface OverlayState {
  toast: Toast | null;
  /** The first is visible; the others wait for it to close. */
  dialogs: Dialog[];
  actionSheet: ActionSheet | null;
}

export const useOverlayStore = create<OverlayState>(() => ({
  toast: null,
  dialogs: [],
  actionSheet: null,
}));

/** Replaces the visible toast, so toasts never stack. */
export function showToast(
  message: string,
  { tone = 'success', action }: Partial<Omit<Toast, 'message'>> = {},
) {
  useOverlayStore.setState({ toast: { message, tone, action } });
}

export function showErrorToast(error: unknown) {
  showToast(getErrorMessage(error), { tone: 'error' });
}

export function hideToast() {
  useOverlayStore.setState({ toast: null });
}

/** Resolves with the chosen value, or null when the user dismisses the dialog. */
export function showDialog<Value extends string>(
  options: DialogOptions<Value>,
): Promise<Value | null> {
  return new Promise((resolve) => {
    const dialog: Dialog = {
      ...options,
      close(choiceIndex) {
        useOverlayStore.setState(({ dialogs }) => ({
          dialogs: dialogs.filter((other) => other !== dialog),
        }));
        resolve(choiceIndex === null ? null : (options.choices[choiceIndex]?.value ?? null));
      },
    };
    useOverlayStore.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
  });
}

export interface ConfirmOptions extends Omit<DialogOptions, 'choices'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

export async function confirmAction({
  confirmLabel,
  isDestructive,
  ...options
}: ConfirmOptions): Promise<boolean> {
  const choice = await showDialog({
    ...options,
    choices: [
      { value: 'confirm', label: confirmLabel, variant: isDestructive ? 'danger' : 'primary' },
    ],
  });
  return choice === 'confirm';
}

export function showActionSheet(actionSheet: ActionSheet) {
  useOverlayStore.setState({ actionSheet });
}

export function hideActionSheet() {
  useOverlayStore.setState({ actionSheet: null });
}

export function dismissOverlays() {
  for (const dialog of useOverlayStore.getState().dialogs) dialog.close(null);
  hideActionSheet();
}
