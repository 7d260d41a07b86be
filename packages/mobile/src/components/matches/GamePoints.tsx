import type { ColorName } from '@featherline/shared';
import { useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { Text } from '@/components/ui';
import { createStyles, durations, radii } from '@/constants/theme';

const CELL_WIDTH = 26;

interface GamePointsProps {
  points: number;
  isWon: boolean;
  isInPlay: boolean;
}

export function GamePoints({ points, isWon, isInPlay }: GamePointsProps) {
  const minWidth = CELL_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={{ minWidth }}>
      {isInPlay ? <LivePoints points={points} /> : <Points points={points} color={isWon ? 'text' : 'textMuted'} />}
    </View>
  );
}

/** Runs a scale animation once whenever `points` changes. */
function LivePoints({ points }: { points: number }) {
  const styles = useStyles();
  const previousPoints = useRef(points);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (points === previousPoints.current) return;
    previousPoints.current = points;
    scale.set(
      withSequence(withTiming(1.25, { duration: durations.fast }), withTiming(1, { duration: durations.normal })),
    );
  }, [points, scale]);

  return (
    <Animated.View style={[styles.live, scaleStyle]}>
      <Points points={points} color="danger" />
    </Animated.View>
  );
}

function Points({ points, color }: { points: number; color: ColorName }) {
  return (
    <Text variant="row" weight={color === 'textMuted' ? '400' : '800'} color={color} align="center" isNumeric>
      {points}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  live: { borderRadius: radii.tag, backgroundColor: colors.dangerContainer },
}));
