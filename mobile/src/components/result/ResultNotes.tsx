import type { ReactElement } from 'react';

import type { NoteView } from '../../calculators/engine/result-view';
import { PARAGRAPH_SEPARATOR } from '../../design-system';
import { ResultNote } from './ResultNote';

interface ResultNotesProps {
  notes: readonly NoteView[];
  tone: NoteView['tone'];
}

/** The notes of one tone, as the paragraphs of one notice. */
export function ResultNotes({ notes, tone }: ResultNotesProps): ReactElement | null {
  const texts = notes.filter((note) => note.tone === tone).map(({ text }) => text);
  return texts.length > 0 ? (
    <ResultNote tone={tone} text={texts.join(PARAGRAPH_SEPARATOR)} />
  ) : null;
}
