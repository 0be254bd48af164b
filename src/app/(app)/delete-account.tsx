import { useTranslation } from 'react-i18next';

import { DeletionConfirmation } from '@/components/settings/DeletionConfirmation';
import {
  Avatar,
  Banner,
  IconTile,
  ListCard,
  ListRow,
  QueryState,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '@/components/ui';
import { useDeletionPreview } from '@/hooks/useAccount';
import { useMe, useUserId } from '@/hooks/useMe';
import { getPlayerName } from '@/utils/players';

const EFFECTS = [
  { name: 'erased', icon: 'account-remove-outline' },
  { name: 'games', icon: 'badminton' },
  { name: 'devices', icon: 'logout' },
  { name: 'premium', icon: 'crown-outline' },
] as const;

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const userId = useUserId();
  const isPremium = useMe().data?.isPremium;
  const preview = useDeletionPreview();

  return (
    <Screen
      header={<ScreenHeader title={t('settings.deletion.title')} />}
      footer={userId && preview.data && <DeletionConfirmation userId={userId} />}
    >
      <QueryState query={preview}>
        {({ ownedGroups }) => (
          <>
            <Banner tone="danger" icon="alert-outline" message={t('settings.deletion.warning')} />
            {ownedGroups.length > 0 && (
              <>
                <SectionHeader title={t('settings.deletion.ownedGroups')} />
                <ListCard>
                  {ownedGroups.map(({ id, name, successor }) => (
                    <ListRow
                      key={id}
                      leading={<Avatar name={name} size={36} />}
                      title={name}
                      subtitle={
                        successor
                          ? t('settings.deletion.successor', { name: getPlayerName(successor) })
                          : t('settings.deletion.noSuccessor')
                      }
                    />
                  ))}
                </ListCard>
              </>
            )}
            <SectionHeader title={t('settings.deletion.effectsTitle')} />
            <ListCard>
              {EFFECTS.filter(({ name }) => name !== 'premium' || isPremium).map(
                ({ name, icon }) => (
                  <ListRow
                    key={name}
                    leading={<IconTile icon={icon} tone="neutral" />}
                    title={t(`settings.deletion.effects.${name}.title`)}
                    subtitle={t(`settings.deletion.effects.${name}.description`)}
                  />
                ),
              )}
            </ListCard>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
