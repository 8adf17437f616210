import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { NoteView } from '../../calculators/engine/result-view';
import { Notice, SPACING, Text } from '../../design-system';

/** Separates the paragraphs of a note's `text`. */
export const PARAGRAPH_SEPARATOR = '\n\n';

export const ResultNote = memo(function ResultNote({ tone, text }: NoteView) {
  const [firstParagraph = '', ...otherParagraphs] = text.split(PARAGRAPH_SEPARATOR);
  const isInfo = tone === 'info';
  return (
    <Notice
      message={firstParagraph}
      tone={isInfo ? 'neutral' : 'warning'}
      icon={tone === 'stale' ? 'time-outline' : undefined}
    >
      {otherParagraphs.map((paragraph, index) => (
        <Text
          key={index}
          variant="caption"
          color={isInfo ? 'textSecondary' : 'warning'}
          style={styles.paragraph}
        >
          {paragraph}
        </Text>
      ))}
    </Notice>
  );
});

const styles = StyleSheet.create({ paragraph: { marginTop: SPACING.sm } });
