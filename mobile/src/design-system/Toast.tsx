import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useFontScale, useKeyboardHeight } from './device-metrics';
import { Icon } from './Icon';
import { useContentWidth } from './layout';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { DURATIONS_MS, MIN_TOUCH_TARGET, RADII, SPACING } from './tokens';
import { Touchable } from './Touchable';

const VISIBILITY_MS = 3500;
const EXTENDED_VISIBILITY_MS = 7000;
/** The height of the tab bar or a bottom bar at font scale 1, plus a gap. */
const BOTTOM_CLEARANCE = 84;
const CLEARANCE_PER_FONT_SCALE = 28;
const MAX_FONT_SCALE = 1.6;

interface ToastOptions {
  message: string;
  tone?: 'neutral' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

let activeToast: ToastOptions | undefined;

function presentToast(options: ToastOptions): void {
  activeToast = options;
  const isExtended = options.action !== undefined || options.tone === 'error';
  Toast.show({
    props: options,
    visibilityTime: isExtended ? EXTENDED_VISIBILITY_MS : VISIBILITY_MS,
    onHide: () => {
      if (activeToast === options) activeToast = undefined;
    },
  });
}

/** Shows and announces a message, replacing the current one. */
export function showToast(options: ToastOptions): void {
  presentToast(options);
  AccessibilityInfo.announceForAccessibility(options.message);
}

function ToastMessage({ message, tone = 'neutral', action }: ToastOptions): ReactElement {
  const styles = useStyles();
  // The library avoids the keyboard only on iOS, and an edge-to-edge Android window does not resize.
  const marginBottom = useKeyboardHeight();
  return (
    <View testID="toast" style={[styles.toast, { width: useContentWidth(), marginBottom }]}>
      {tone === 'success' && <Icon name="checkmark-circle" color="inversePrimary" />}
      {tone === 'error' && <Icon name="warning" color="onInverseSurface" />}
      <Text color="onInverseSurface" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="bodyStrong" color="inversePrimary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader could still reach its action.
const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible ? <ToastMessage {...props} /> : null,
};

/**
 * Renders the toasts. The app mounts one after its navigator. A native modal covers that one, so
 * `BottomSheet` mounts another with `isInModal`, which hands its toast back when it unmounts.
 */
export function ToastHost({ isInModal = false }: { isInModal?: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const fontScale = useFontScale();
  const duration = useReducedMotion() ? 0 : DURATIONS_MS.transition;
  useEffect(
    () => () => {
      if (isInModal && activeToast) presentToast(activeToast);
      else activeToast = undefined;
    },
    [isInModal],
  );
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      avoidKeyboard={false}
      position={isInModal ? 'top' : 'bottom'}
      topOffset={insets.top + SPACING.md}
      bottomOffset={
        insets.bottom + BOTTOM_CLEARANCE + CLEARANCE_PER_FONT_SCALE * Math.max(fontScale - 1, 0)
      }
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.lg, marginRight: -SPACING.lg },
}));
