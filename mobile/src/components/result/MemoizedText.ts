import { memo } from 'react';

import { Text } from '../../design-system';

/** `Text` for strings that most keystrokes leave unchanged. Its `style` must be a stable object. */
export const MemoizedText = memo(Text);
