import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { goBack, IconButton, Row, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useBoardValue } from '@/hooks/useBoard';
import { useNow } from '@/hooks/useNow';
import { createStyles } from '@/hooks/useTheme';
import { formatTime } from '@/utils/dates';

import { ConnectionBadge, ConnectionBanner } from '../ConnectionStatus';
import { WallCourt } from './WallCourt';
import { computeCourtGrid, WALL_GAP, type Size } from './wallLayout';
import { WallQueue } from './WallQueue';

const QUEUE_SHARE = 0.28;

function WallContent({ sessionId, width, height }: Size & { sessionId: string }) {
  const styles = useStyles();
  const courts = useBoardValue(sessionId, ({ session }) => session.courts);
  if (!courts) return null;
  const isLandscape = width > height;
  const queueSize = isLandscape
    ? { width: width * QUEUE_SHARE, height }
    : { width, height: height * QUEUE_SHARE };
  const courtArea = isLandscape
    ? { width: width - queueSize.width - WALL_GAP, height }
    : { width, height: height - queueSize.height - WALL_GAP };
  const grid = computeCourtGrid(courts.length, courtArea);

  return (
    <View style={[styles.content, isLandscape && styles.landscape]}>
      <View style={[styles.courts, courtArea]}>
        {courts.map((court) => (
          <WallCourt key={court} sessionId={sessionId} court={court} {...grid} />
        ))}
      </View>
      <WallQueue sessionId={sessionId} {...queueSize} columnCount={isLandscape ? 1 : 2} />
    </View>
  );
}

/** A read-only board for a tablet or TV, sized to the screen so that nothing scrolls. */
export function FullScreenBoard({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow(10_000);
  const groupName = useBoardValue(sessionId, (board) => board.groupName);
  const [area, setArea] = useState<Size | null>(null);

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar hidden />
      <Row gap="md" style={styles.header}>
        <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
          {groupName}
        </Text>
        <ConnectionBadge sessionId={sessionId} />
        <Text isTabular variant="title" color="textMuted">
          {formatTime(now)}
        </Text>
        <IconButton icon="fullscreen-exit" label={t('board.leaveWall')} onPress={goBack} />
      </Row>
      <ConnectionBanner sessionId={sessionId} />
      <View
        testID="wall-area"
        style={styles.area}
        onLayout={({ nativeEvent: { layout } }) =>
          setArea({ width: layout.width, height: layout.height })
        }
      >
        {area && <WallContent sessionId={sessionId} {...area} />}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingTop: spacing.xs },
  title: { flex: 1 },
  area: { flex: 1, margin: WALL_GAP, marginTop: spacing.xs },
  content: { position: 'absolute', gap: WALL_GAP },
  landscape: { flexDirection: 'row' },
  courts: { flexDirection: 'row', flexWrap: 'wrap', gap: WALL_GAP },
}));
