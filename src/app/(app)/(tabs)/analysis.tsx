import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/ui';

export default function AnalysisScreen() {
  const { t } = useTranslation();
  return <TabHeader title={t('common.tabs.analysis')} />;
}
