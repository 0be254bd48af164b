import { Text } from '@/components/ui';
import type { TextProps } from '@/components/ui/Text';
import { useServerNow } from '@/hooks/useBoard';
import { formatElapsedTime } from '@/utils/dates';

/** Its own component, so that the tick re-renders nothing else. */
export function GameTimer({
  sessionId,
  startedAt,
  ...textProps
}: TextProps & { sessionId: string; startedAt: string }) {
  const now = useServerNow(sessionId, 1000);
  return (
    <Text isTabular {...textProps}>
      {formatElapsedTime(now - Date.parse(startedAt))}
    </Text>
  );
}
