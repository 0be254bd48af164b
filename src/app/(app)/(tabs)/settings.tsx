import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/ui';

export default function SettingsScreen() {
  const { t } = useTranslation();
  return <TabHeader title={t('common.tabs.settings')} />;
}
