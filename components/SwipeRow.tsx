import { useRecyclingState } from '@shopify/flash-list';
import { type ReactNode, useCallback, useLayoutEffect, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';
import { MIN_TOUCH_TARGET, SPACING, TOUCH_TARGET } from './theme/tokens';
import { Touchable } from './Touchable';

/** Fits a one-word label at 200% text size. */
const ACTION_WIDTH = 148;
/** A touch becomes a swipe or a scroll, whichever moves this far first. */
const DRAG_THRESHOLD = 14;
/** A released row snaps to the end nearest its position projected this far ahead. */
const PROJECTION_SECONDS = 0.1;
const TIMING = { duration: 160 };

/** One path, because every row has it. Lucide's trash icon has five, and each is a native view. */
function TrashIcon(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={20} height={20} viewBox="0 0 24 24">
      <Path
        d="M3.5 6.5h17M9 6.5v-4h6v4M5.5 6.5l1 15h11l1-15M10 11v6M14 11v6"
        fill="none"
        stroke={colors.outline}
        strokeWidth={2.25}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface Swipe {
  /** True from the start of a drag until the row has closed again. */
  isOpen: boolean;
  offset: SharedValue<number>;
  gesture: PanGesture;
  snapRow: (shouldOpen: boolean) => void;
}

function useSwipe(itemId: string): Swipe {
  const [isOpen, setIsOpen] = useRecyclingState(false, [itemId]);
  const offset = useSharedValue(0);

  useLayoutEffect(() => {
    if (!isOpen) offset.set(0);
  }, [isOpen, offset]);

  const snapRow = useCallback(
    (shouldOpen: boolean) => {
      if (shouldOpen) setIsOpen(true);
      offset.set(
        withTiming(shouldOpen ? -ACTION_WIDTH : 0, TIMING, (isFinished) => {
          if (isFinished && !shouldOpen) scheduleOnRN(setIsOpen, false);
        }),
      );
    },
    [offset, setIsOpen],
  );

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onStart(() => {
          scheduleOnRN(setIsOpen, true);
        })
        .onChange(({ changeX }) => {
          offset.set(Math.min(Math.max(offset.get() + changeX, -ACTION_WIDTH), 0));
        })
        .onEnd(({ velocityX }) => {
          const projectedOffset = offset.get() + velocityX * PROJECTION_SECONDS;
          scheduleOnRN(snapRow, projectedOffset < -ACTION_WIDTH / 2);
        }),
    [offset, setIsOpen, snapRow],
  );

  return { isOpen, offset, gesture, snapRow };
}

interface SwipeRowProps {
  /** When a list recycles the row for another item, this changes and the row closes. */
  itemId: string;
  /** The row's accessible name. */
  label: string;
  deleteLabel: string;
  /** The accessible name of the icon that reveals the delete button without a swipe. */
  revealLabel: string;
  onPress: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/**
 * A pressable row over a delete button. The icon only reveals that button: if it deleted, a double
 * tap would also delete the row that moves up under the finger.
 */
export function SwipeRow(props: SwipeRowProps): ReactNode {
  const { itemId, label, deleteLabel, revealLabel, onPress, onDelete, children } = props;
  const { background, bottomDivider } = useTheme();
  const { isOpen, offset, gesture, snapRow } = useSwipe(itemId);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={bottomDivider}>
        {isOpen && (
          <Touchable onPress={() => onDelete()} style={[styles.action, background.danger]}>
            <Text variant="captionBold" color="surface" align="center">
              {deleteLabel}
            </Text>
          </Touchable>
        )}
        <Animated.View style={[styles.front, background.surface, animatedStyle]}>
          <Touchable
            aria-label={label}
            accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
            onAccessibilityAction={({ nativeEvent }) => {
              if (nativeEvent.actionName === 'delete') onDelete();
            }}
            onPress={isOpen ? undefined : () => onPress()}
            style={styles.content}
          >
            {children}
          </Touchable>
          <Touchable
            aria-label={revealLabel}
            aria-expanded={isOpen}
            onPress={() => snapRow(!isOpen)}
            style={styles.reveal}
          >
            <TrashIcon />
          </Touchable>
          {isOpen && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => snapRow(false)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTION_WIDTH,
    justifyContent: 'center',
  },
  front: { minHeight: TOUCH_TARGET, flexDirection: 'row' },
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  reveal: { width: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
