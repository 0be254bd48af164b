import { getErrorMessage } from '@/services/api/errors';

import { Banner } from './Banner';

/** Shows why a form's request failed, and nothing while `error` is null. */
export function ErrorBanner({ error }: { error: unknown }) {
  if (!error) return null;
  return <Banner tone="danger" icon="alert-circle-outline" message={getErrorMessage(error)} />;
}
