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
/** The gesture must move this far sideways before it moves `FAILURE_OFFSET_Y` up or down. */
const ACTIVATION_OFFSET_X = 20;
const FAILURE_OFFSET_Y = 10;
/** A swipe over this fraction of the row's width deletes without a tap on the button. */
const FULL_SWIPE_FRACTION = 0.55;
const TIMING = { duration: DURATIONS_MS.transition };

interface SwipeToDeleteProps {
  /** The row closes when the list recycles it for another item. */
  itemId: string;
  onDelete: () => Promise<unknown>;
  children: ReactNode;
}

// The library's Swipeable has no vertical failure offset, so a diagonal scroll would move it.
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const rowWidth = useContentWidth();
  const actionWidth = ACTION_WIDTH * Math.min(useFontScale(), 1.3);
  const offsetX = useSharedValue(0);
  const [isOpen, setIsOpen] = useRecyclingState(false, [itemId]);
  useLayoutEffect(() => offsetX.set(0), [itemId, offsetX]);

  function settleRow(shouldOpen: boolean): void {
    offsetX.set(withTiming(shouldOpen ? -actionWidth : 0, TIMING));
    setIsOpen(shouldOpen);
  }

  // After a successful deletion the row is gone or recycled; after a failed one it slides back.
  function deleteItem(): void {
    offsetX.set(withTiming(-rowWidth, TIMING));
    void onDelete().then(() => settleRow(false));
  }

  const swipe = Gesture.Pan()
    .withTestId(`swipe-${itemId}`)
    .activeOffsetX(isOpen ? [-ACTIVATION_OFFSET_X, ACTIVATION_OFFSET_X] : -ACTIVATION_OFFSET_X)
    .failOffsetY([-FAILURE_OFFSET_Y, FAILURE_OFFSET_Y])
    .onUpdate(({ translationX }) => {
      offsetX.set(Math.min(0, translationX - (isOpen ? actionWidth : 0)));
    })
    .onEnd(({ translationX }, isSuccessful) => {
      const distance = isSuccessful ? (isOpen ? actionWidth : 0) - translationX : 0;
      if (distance > rowWidth * FULL_SWIPE_FRACTION) {
        scheduleOnRN(deleteItem);
      } else {
        scheduleOnRN(settleRow, distance > actionWidth / 2);
      }
    });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  // Hidden at rest, or it would tint the row's antialiased corners.
  const backdropStyle = useAnimatedStyle(() => ({ opacity: offsetX.get() < 0 ? 1 : 0 }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        <Animated.View aria-hidden={!isOpen} style={[styles.backdrop, backdropStyle]}>
          <Touchable
            aria-label={translate('saved.delete')}
            tabIndex={isOpen ? 0 : -1}
            onPress={deleteItem}
            style={[styles.action, { width: actionWidth }]}
          >
            <Icon name="trash-outline" color="onDestructive" />
            <Text variant="label" color="onDestructive">
              {translate('saved.delete')}
            </Text>
          </Touchable>
        </Animated.View>
        <Animated.View style={[styles.row, rowStyle]}>
          {children}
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
