import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translate } from '../i18n';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { useIsKeyboardVisible } from './device-metrics';
import { ListRow } from './ListRow';
import type { Option } from './SegmentedControl';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { ToastHost } from './Toast';
import { GUTTER, MAX_CONTENT_WIDTH, RADII, SPACING } from './tokens';

interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Called by the close button, the scrim, Android's back button and VoiceOver's escape. */
  onClose: () => void;
}

interface BottomSheetProps extends SheetProps {
  /** Called once the sheet is presented. Focus an input here: `autoFocus` is too early on Android. */
  onShow?: () => void;
  children: ReactNode;
}

function SheetContent({ title, onClose, children }: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[styles.scrim, { minHeight: insets.top + SPACING.xxl }]}
      />
      <View onAccessibilityEscape={onClose} style={styles.sheet}>
        <View style={styles.header}>
          <Text role="heading" variant="header" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            color="textSecondary"
            label={translate('common.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SPACING.lg }]}
        >
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

/** A modal sheet whose content scrolls and stays above the keyboard. */
export function BottomSheet(props: BottomSheetProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={props.isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={props.onClose}
      onShow={props.onShow}
    >
      <SheetContent {...props} />
      <ToastHost isInModal />
    </Modal>
  );
}

interface OptionSheetProps<Value extends string> extends SheetProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A single-choice list. Choosing an option calls `onChange`, then `onClose`. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={option.value}
              role="radio"
              aria-label={option.accessibilityLabel ?? option.label}
              aria-checked={isSelected}
              accessibilityHint={option.description}
              title={option.label}
              subtitle={option.description}
              trailing={
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={22}
                  color={isSelected ? 'primary' : 'textSecondary'}
                />
              }
              onPress={() => {
                onChange(option.value);
                sheetProps.onClose();
              }}
              style={[styles.option, isSelected && styles.selectedOption]}
            />
          );
        })}
      </View>
    </BottomSheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: { flex: 1, backgroundColor: colors.scrim },
  scrim: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: GUTTER },
  option: {
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  selectedOption: { backgroundColor: colors.primaryContainer },
}));
