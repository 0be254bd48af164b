import { useTranslation } from 'react-i18next';

import { SessionEditor } from '@/components/session/editor/SessionEditor';
import { toFormValues } from '@/components/session/editor/sessionForm';
import { SessionWithGroup } from '@/components/session/SessionWithGroup';
import { goBack } from '@/components/ui';

export default function EditSessionScreen() {
  const { t } = useTranslation();
  return (
    <SessionWithGroup title={t('sessions.edit')}>
      {(session, group) => (
        <SessionEditor
          group={group}
          session={session}
          initialValues={toFormValues(session)}
          onSaved={goBack}
        />
      )}
    </SessionWithGroup>
  );
}
