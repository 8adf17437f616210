import { formatDate } from '../../formatting/dates';
import type { RateUsage } from '../../rate-pack/rate-reader';
import { createMessage } from './message';
import type { Note } from './result';
import { createInfoNote } from './result-builders';

/** Returns the notes that name the expired and the unconfirmed figures that a result used. */
export function createUsageNotes(usage: RateUsage): Note[] {
  const notes: Note[] = [];
  const unconfirmedTitles: string[] = [];
  for (const { table, revision, date } of usage.tables.values()) {
    const { title, validUntil } = table;
    if (validUntil !== undefined && revision.asOf <= validUntil && validUntil < date) {
      const period = { title, first: formatDate(revision.asOf), last: formatDate(validUntil) };
      notes.push({ tone: 'stale', message: createMessage('notes.expired', period) });
    }
    if ((revision.verificationStatus ?? table.verificationStatus) === 'unconfirmed') {
      unconfirmedTitles.push(title);
    }
  }
  if (unconfirmedTitles.length > 0) {
    notes.push(createInfoNote('notes.unconfirmed', { titles: unconfirmedTitles.join('; ') }));
  }
  return notes;
}
