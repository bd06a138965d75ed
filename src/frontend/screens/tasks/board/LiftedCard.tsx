import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { cardLook } from '../../../components/common';
import type { Task } from '../../../domain/tasks/task';
import { extent, lift, space, tone } from '../../../theme';
import type { BoardDrag } from './boardDrag';
import type { Point } from './boardSurface';
import { CardFace } from './CardFace';
import { type BoardGeometry, cardWidth } from './geometry';
import { useCardFacts } from './useCardFacts';

// The card stops under the column tabs, so that they stay in sight as targets.
const HIGHEST = extent.touch + space.sm;

interface FollowerProps {
  task: Task;
  grip: Point;
  finger: SharedValue<Point>;
  width: number;
}

function Follower({ task, grip, finger, width }: FollowerProps): ReactNode {
  const facts = useCardFacts(task);
  const position = useAnimatedStyle(() => {
    const { x, y } = finger.get();
    return {
      transform: [
        { translateX: x - grip.x },
        { translateY: Math.max(HIGHEST, y - grip.y) },
        { rotate: '-2deg' },
      ],
    };
  });
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Animated.View style={[cardLook.surface, styles.card, lift.floating, { width }, position]}>
        <CardFace task={task} facts={facts} />
      </Animated.View>
    </View>
  );
}

export function LiftedCard({
  drag,
  finger,
  geometry,
}: {
  drag: BoardDrag;
  finger: SharedValue<Point>;
  geometry: BoardGeometry;
}): ReactNode {
  const lifted = useStore(drag.lift);
  return (
    lifted && (
      <Follower
        task={lifted.task}
        grip={lifted.grip}
        finger={finger}
        width={cardWidth(geometry, lifted.from.column)}
      />
    )
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none', overflow: 'hidden' },
  card: { borderColor: tone.accent, backgroundColor: tone.raised },
});
