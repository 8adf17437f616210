import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const DRAG_ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 10;
const HOLD_DURATION_MS = 200;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface GestureLayerProps {
  /** Called with the finger's x. A new function rebuilds the gesture, so memoise it. */
  onScrub: (x: number) => void;
  /** Called when a drag or a hold ends, but not after a tap. Memoise it too. */
  onRelease?: () => void;
}

// Memoised because GestureDetector reconfigures its native handlers on every render.
const GestureLayer = memo(function GestureLayer({ onScrub, onRelease }: GestureLayerProps) {
  const gesture = useMemo(() => {
    const createPan = (): ReturnType<typeof Gesture.Pan> =>
      Gesture.Pan()
        .runOnJS(true)
        .onStart(({ x }) => onScrub(x))
        .onUpdate(({ x }) => onScrub(x))
        .onEnd(() => onRelease?.());
    return Gesture.Race(
      createPan()
        .withTestId('chart-drag')
        .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
        .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE]),
      createPan().activateAfterLongPress(HOLD_DURATION_MS),
      Gesture.Tap()
        .withTestId('chart-tap')
        .runOnJS(true)
        .maxDistance(SCROLL_DISTANCE)
        .onStart(({ x }) => onScrub(x)),
    );
  }, [onRelease, onScrub]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});

interface ScrubAreaProps extends GestureLayerProps {
  /** The chart's text alternative. */
  label: string;
  /** The selected value, for screen readers. */
  valueText: string;
  /** Called when a screen reader user asks for the next or the previous value. */
  onStep: (direction: 1 | -1) => void;
  children?: ReactNode;
}

/** Covers a chart and reports taps, holds and horizontal drags. Vertical drags still scroll. */
export function ScrubArea({
  label,
  valueText,
  onStep,
  children,
  ...gestureProps
}: ScrubAreaProps): ReactElement {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={StyleSheet.absoluteFill}
    >
      {children}
      <GestureLayer {...gestureProps} />
    </View>
  );
}
