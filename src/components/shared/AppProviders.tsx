import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayHost } from '@/components/ui';
import { i18n } from '@/locales';
import { queryClient } from '@/services/queryClient';

import { ActionSheetHost } from './ActionSheetHost';
import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

export function AppProviders({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <OverlayHost>{children}</OverlayHost>
          <ActionSheetHost />
          <DialogHost />
          <ToastHost />
        </QueryClientProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
