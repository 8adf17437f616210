export { Amount, HeadlineAmount } from './Amount';
export { BottomSheet, OptionSheet } from './BottomSheet';
export { Button, IconButton } from './Button';
export { Card, Divider, ListCard, TouchableCard } from './Card';
export { EmptyState } from './EmptyState';
export { Field, SelectField } from './Field';
export { useFontScale, useIsKeyboardVisible, WindowMetricsProvider } from './device-metrics';
export { FONT_SOURCES } from './fonts';
export { Icon, type IconName, IconTile } from './Icon';
export { useContentWidth, useIsNarrowLayout, useScaledContentWidth } from './layout';
export { ListRow } from './ListRow';
export { Notice, PARAGRAPH_SEPARATOR } from './Notice';
export { Pill } from './Pill';
export {
  BottomBar,
  SCREEN_CONTENT_STYLE,
  ScreenFrame,
  StackScreen,
  TabScreen,
  TabTitle,
} from './Screen';
export { SectionHeader } from './SectionHeader';
export { type Option, SegmentedControl } from './SegmentedControl';
export { Skeleton } from './Skeleton';
export { SwitchRow } from './SwitchRow';
export { Text } from './Text';
export { estimateLongestWordWidth, estimateTextWidth } from './text-metrics';
export { SearchField, TextField } from './TextField';
export { createStylesHook, type ThemePreference, ThemeProvider, useTheme } from './theme';
export { showToast, ToastHost } from './Toast';
export * from './tokens';
export type { Tone } from './tones';
export { Touchable } from './Touchable';
export { ValueRow, WrappingRow } from './ValueRow';
