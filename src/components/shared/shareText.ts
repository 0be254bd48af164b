import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';

import { i18n } from '@/locales';
import { showToast } from '@/store/overlays';

/** Opens the system share sheet, and copies `message` when that fails. */
export async function shareText(message: string) {
  try {
    await Share.share({ message });
  } catch {
    await Clipboard.setStringAsync(message);
    showToast(i18n.t('common.copiedToShare'));
  }
}
