import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pulse, Row, Text } from '@/components/ui';
import type { TextProps } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import { useBoardValue } from '@/hooks/useBoard';
import { createStyles } from '@/hooks/useTheme';
import { findGameOnCourt, getTagLabel } from '@/store/board/boardSelectors';

import { GameTimer } from '../GameTimer';
import type { Size } from './wallLayout';

/** The wall sizes its text from the space available, not from the system's text size. */
export function getWallTextProps(fontSize: number) {
  return {
    allowFontScaling: false,
    numberOfLines: 1,
    weight: 'semibold',
    style: { fontSize, lineHeight: fontSize * 1.25, flexShrink: 1 },
  } satisfies TextProps;
}

interface WallSideProps {
  sessionId: string;
  userIds: string[];
  points: number | null;
  fontSize: number;
}

function WallSide({ sessionId, userIds, points, fontSize }: WallSideProps) {
  const styles = useStyles();
  const names = useBoardValue(sessionId, (board) =>
    userIds.map((userId) => getTagLabel(board, userId)).join(' / '),
  );
  return (
    <Row style={[styles.line, { height: fontSize * 2 }]}>
      <Text {...getWallTextProps(fontSize * 1.15)} color="onCourt">
        {names}
      </Text>
      <Pulse value={points}>
        <Text {...getWallTextProps(fontSize * 1.6)} isTabular weight="extrabold" color="onCourt">
          {points}
        </Text>
      </Pulse>
    </Row>
  );
}

export function WallCourt({
  sessionId,
  court,
  width,
  height,
  fontSize,
}: Size & { sessionId: string; court: number; fontSize: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const game = useBoardValue(sessionId, (board) => findGameOnCourt(board, court));
  const title = t('board.court', { court });

  return (
    <View
      role="group"
      aria-label={title}
      style={[
        styles.court,
        game ? styles.occupied : styles.free,
        { width, height, paddingHorizontal: fontSize * 0.6 },
      ]}
    >
      <Row style={styles.line}>
        <Text
          {...getWallTextProps(fontSize)}
          weight="extrabold"
          color={game ? 'onCourtAccent' : 'text'}
        >
          {title}
        </Text>
        {game?.startedAt ? (
          <GameTimer
            sessionId={sessionId}
            startedAt={game.startedAt}
            {...getWallTextProps(fontSize * 0.85)}
            color="onCourtSecondary"
          />
        ) : null}
      </Row>
      {game ? (
        <>
          <WallSide
            sessionId={sessionId}
            userIds={game.sideA}
            points={game.startedAt ? game.scoreA : null}
            fontSize={fontSize}
          />
          <View style={styles.net} />
          <WallSide
            sessionId={sessionId}
            userIds={game.sideB}
            points={game.startedAt ? game.scoreB : null}
            fontSize={fontSize}
          />
        </>
      ) : (
        <View style={[styles.freeLabel, { height: fontSize * 4 }]}>
          <Text {...getWallTextProps(fontSize * 1.6)} color="primary">
            {t('board.free')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  court: {
    justifyContent: 'space-evenly',
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 2,
  },
  occupied: { backgroundColor: colors.court, borderColor: colors.court },
  free: { backgroundColor: colors.surface, borderColor: colors.primary, borderStyle: 'dashed' },
  line: { justifyContent: 'space-between' },
  net: { height: 1, backgroundColor: colors.courtLine },
  freeLabel: { alignItems: 'center', justifyContent: 'center' },
}));
