import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, type Ref, useRef } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translate } from '../i18n';
import { IconButton } from './Button';
import { useIsKeyboardVisible } from './device-metrics';
import { useContentWidth } from './layout';
import { Text } from './Text';
import { estimateTextWidth } from './text-metrics';
import { createStylesHook } from './theme';
import { GUTTER, MAX_CONTENT_WIDTH, MIN_TOUCH_TARGET, SPACING, TYPOGRAPHY } from './tokens';

/** The width that the back button and the action take between the gutters. */
const HEADER_BUTTONS_WIDTH = 2 * (MIN_TOUCH_TARGET + SPACING.xs - GUTTER);
const MAX_HEADER_FONT_SCALE = 1.5;

const CENTERED_COLUMN: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
};

/** The `contentContainerStyle` of a screen's scroll view: gutters and a gap between children. */
export const SCREEN_CONTENT_STYLE: ViewStyle = {
  ...CENTERED_COLUMN,
  flexGrow: 1,
  gap: SPACING.md,
  paddingHorizontal: GUTTER,
  paddingBottom: SPACING.xxl,
};

/** The background and the top and side insets of a screen. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

interface TabTitleProps {
  title: string;
  /** Rendered at the end of the title row; it wraps under the title when the row is narrow. */
  accessory?: ReactNode;
}

export function TabTitle({ title, accessory }: TabTitleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.titleRow}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {accessory}
    </View>
  );
}

interface ScreenProps {
  title: string;
  /** False when `children` scroll by themselves, as a list does. They then get no padding. */
  isScrollable?: boolean;
  scrollViewProps?: ScrollViewProps;
  children: ReactNode;
}

/** A tab's root screen, with a large title. The tab bar covers the bottom inset. */
export function TabScreen({
  title,
  accessory,
  isScrollable = true,
  scrollViewProps,
  children,
}: ScreenProps & TabTitleProps): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const heading = <TabTitle title={title} accessory={accessory} />;
  return (
    <ScreenFrame>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={SCREEN_CONTENT_STYLE}
          {...scrollViewProps}
        >
          {heading}
          {children}
        </ScrollView>
      ) : (
        <View style={styles.column}>
          <View style={styles.fixedTitle}>{heading}</View>
          {children}
        </View>
      )}
    </ScreenFrame>
  );
}

/** A title that would wrap is set one size smaller. */
function HeaderTitle({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  const availableWidth = useContentWidth() - HEADER_BUTTONS_WIDTH;
  const isLong = estimateTextWidth(title) * TYPOGRAPHY.header.fontSize > availableWidth;
  return (
    <Text
      role="heading"
      variant={isLong ? 'section' : 'header'}
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      numberOfLines={2}
      style={styles.headerTitle}
    >
      {title}
    </Text>
  );
}

interface StackScreenProps extends ScreenProps {
  /** An `IconButton` at the end of the header. */
  headerAction?: ReactNode;
  /** Stays at the bottom and rises with the keyboard. It covers the bottom inset: see `BottomBar`. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** A pushed screen, with a back button. Its content shrinks to stay above the keyboard. */
export function StackScreen({
  title,
  headerAction,
  footer,
  isScrollable = true,
  scrollRef,
  scrollViewProps,
  children,
}: StackScreenProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottomInset = footer ? 0 : insets.bottom;
  return (
    // Android draws edge to edge, so its window does not resize for the keyboard either.
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <ScreenFrame>
        <View style={styles.header}>
          <IconButton
            icon="arrow-back"
            label={translate('common.back')}
            onPress={() => navigation.goBack()}
          />
          <HeaderTitle title={title} />
          {headerAction}
        </View>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              SCREEN_CONTENT_STYLE,
              { paddingTop: SPACING.xs, paddingBottom: bottomInset + SPACING.xxl },
            ]}
            {...scrollViewProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, { paddingBottom: bottomInset }]}>{children}</View>
        )}
        {footer}
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}

/** A `StackScreen` footer that lays its buttons out in a row; give each `flex: 1`. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <View style={[styles.bottomBar, { paddingBottom: bottomInset }]}>
      <View style={styles.bottomBarRow}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  column: { ...CENTERED_COLUMN, flex: 1 },
  titleRow: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginTop: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  fixedTitle: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  header: {
    ...CENTERED_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
  },
  headerTitle: { flex: 1, paddingRight: SPACING.xs },
  bottomBar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  bottomBarRow: {
    ...CENTERED_COLUMN,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
  },
}));
