// Adjusts the mocks of the Jest presets. It must run before any module loads `Animated`.
import { Platform, ScrollView, TextInput } from 'react-native';

/** Node has these and Hermes does not. */
const MISSING_INTL_APIS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];
const SCROLL_VIEW_TAG = 1;

Object.assign(globalThis, {
  Intl: Object.create(
    globalThis.Intl,
    Object.fromEntries(MISSING_INTL_APIS.map((name) => [name, { value: undefined }])),
  ),
});

// Animations end at once, instead of rendering from a timer outside `act`.
Object.assign(Platform.constants, { isDisableAnimations: true });

// Reanimated warns about a scroll view without a native tag.
Object.assign(ScrollView.prototype, { getScrollableNode: () => SCROLL_VIEW_TAG });

Object.assign(TextInput.prototype, { setSelection: jest.fn() });
