import { memo } from 'react';

import type { NoteView } from '../../calculators/engine/result-view';
import { Notice } from '../../design-system';

export const ResultNote = memo(function ResultNote({ tone, text }: NoteView) {
  return (
    <Notice
      message={text}
      tone={tone === 'info' ? 'neutral' : 'warning'}
      icon={tone === 'stale' ? 'time-outline' : undefined}
    />
  );
});
