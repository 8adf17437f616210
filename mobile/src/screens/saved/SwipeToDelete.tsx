import { useRecyclingState } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  createStylesHook,
  DURATIONS_MS,
  Icon,
  RADII,
  SPACING,
  Text,
  Touchable,
  useContentWidth,
  useFontScale,
} from '../../design-system';
import { translate } from '../../i18n';

const ACTION_WIDTH = 88;
const MAXIMUM_ACTION_SCALE = 1.3;
/** The gesture must move this far sideways before it moves `FAILURE_OFFSET_Y` up or down. */
const ACTIVATION_OFFSET_X = 20;
const FAILURE_OFFSET_Y = 10;
/** The translation that opens a closed row or closes an open one. */
const TOGGLE_DISTANCE = 24;
/** A swipe over this fraction of the row's width deletes without a tap on the button. */
const FULL_SWIPE_FRACTION = 0.55;
const TIMING = { duration: DURATIONS_MS.transition };

interface SwipeToDeleteProps {
  /** The row closes when the list recycles it for another item. */
  itemId: string;
  onDelete: (itemId: string) => Promise<unknown>;
  children: ReactNode;
}

// The library's Swipeable has no vertical failure offset, so a diagonal scroll would move it.
// The Delete button is mounted only after a swipe starts, which keeps scrolling cheap.
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const rowWidth = useContentWidth();
  const actionWidth = ACTION_WIDTH * Math.min(useFontScale(), MAXIMUM_ACTION_SCALE);
  const offsetX = useSharedValue(0);
  const [isOpen, setIsOpen] = useRecyclingState(false, [itemId]);
  const [hasBeenSwiped, setHasBeenSwiped] = useRecyclingState(false, [itemId]);
  useLayoutEffect(() => offsetX.set(0), [itemId, offsetX]);

  function settleRow(shouldOpen: boolean): void {
    offsetX.set(withTiming(shouldOpen ? -actionWidth : 0, TIMING));
    setIsOpen(shouldOpen);
  }

  // After a successful deletion the row is gone or recycled; after a failed one it slides back.
  function deleteItem(): void {
    offsetX.set(withTiming(-rowWidth, TIMING));
    void onDelete(itemId).then(() => settleRow(false));
  }

  const startX = isOpen ? -actionWidth : 0;
  const swipe = Gesture.Pan()
    .withTestId('swipe-to-delete')
    .activeOffsetX(isOpen ? [-ACTIVATION_OFFSET_X, ACTIVATION_OFFSET_X] : -ACTIVATION_OFFSET_X)
    .failOffsetY([-FAILURE_OFFSET_Y, FAILURE_OFFSET_Y])
    .onStart(() => scheduleOnRN(setHasBeenSwiped, true))
    .onUpdate(({ translationX }) => offsetX.set(Math.min(0, startX + translationX)))
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful && startX + translationX < -rowWidth * FULL_SWIPE_FRACTION) {
        scheduleOnRN(deleteItem);
      } else {
        const threshold = isOpen ? TOGGLE_DISTANCE : -TOGGLE_DISTANCE;
        scheduleOnRN(settleRow, isSuccessful && translationX < threshold);
      }
    });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {hasBeenSwiped && (
          <View aria-hidden={!isOpen} style={styles.backdrop}>
            <Touchable
              aria-label={translate('saved.delete')}
              onPress={deleteItem}
              style={[styles.action, { width: actionWidth }]}
            >
              <Icon name="trash-outline" color="onDestructive" />
              <Text variant="label" color="onDestructive">
                {translate('saved.delete')}
              </Text>
            </Touchable>
          </View>
        )}
        <Animated.View style={[styles.row, rowStyle]}>
          <View aria-hidden={isOpen}>{children}</View>
          {isOpen && (
            <Pressable
              role="button"
              aria-label={translate('common.cancel')}
              onPress={() => settleRow(false)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { overflow: 'hidden', borderRadius: RADII.row },
  backdrop: {
    position: 'absolute',
    // Inset, or it would tint the antialiased corners of a closed row.
    inset: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    borderRadius: RADII.row,
    backgroundColor: colors.destructive,
  },
  action: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  row: {
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
