import type { ReactElement } from 'react';

import type { ResultView } from '../../calculators/engine/result-view';
import { ChangeCard } from '../../components/ChangeCard';
import { ResultCard } from '../../components/result/ResultCard';
import { ResultNote } from '../../components/result/ResultNote';
import { BottomSheet, Button, Notice, Text } from '../../design-system';
import { translate } from '../../i18n';
import type { Recalculation } from './recalculation';
import { diffResults } from './result-diff';

interface RecalculationSheetProps {
  isVisible: boolean;
  savedView: ResultView;
  recalculation: Recalculation;
  onOpenCalculator: () => void;
  onClose: () => void;
}

export function RecalculationSheet({
  isVisible,
  savedView,
  recalculation,
  onOpenCalculator,
  onClose,
}: RecalculationSheetProps): ReactElement {
  return (
    <BottomSheet
      isVisible={isVisible}
      title={translate('saved.recalculation.title')}
      onClose={onClose}
    >
      {'view' in recalculation ? (
        <Comparison savedView={savedView} currentView={recalculation.view} />
      ) : (
        <Notice
          tone="warning"
          title={translate('saved.recalculation.refused')}
          message={recalculation.refusal}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {translate('saved.recalculation.kept')}
      </Text>
      <Button label={translate('saved.recalculation.openCalculator')} onPress={onOpenCalculator} />
    </BottomSheet>
  );
}

function Comparison({
  savedView,
  currentView,
}: {
  savedView: ResultView;
  currentView: ResultView;
}): ReactElement {
  const changes = diffResults(savedView, currentView);
  const sectionTitles = [...new Set(changes.map(({ sectionTitle }) => sectionTitle))];
  const { value } = savedView.headline;
  const caption =
    value === currentView.headline.value
      ? translate('saved.recalculation.sameValue')
      : translate('saved.recalculation.previousValue', { value });
  const headline = { ...currentView.headline, caption: changes.length > 0 ? caption : undefined };
  const addedNotes = currentView.notes.filter(({ text }) =>
    savedView.notes.every((note) => note.text !== text),
  );
  return (
    <>
      <ResultCard view={{ ...currentView, headline, shares: [], highlights: [] }} />
      {changes.length === 0 ? (
        <Notice
          icon="checkmark-circle-outline"
          message={translate('saved.recalculation.unchanged')}
        />
      ) : (
        sectionTitles.map((title) => (
          <ChangeCard
            key={title ?? ''}
            title={title}
            changes={changes.filter(({ sectionTitle }) => sectionTitle === title)}
          />
        ))
      )}
      {addedNotes.map((note) => (
        <ResultNote key={note.text} {...note} />
      ))}
    </>
  );
}
