import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';

import { evaluateTool, type Evaluation } from '../../calculators/engine/evaluate-tool';
import type { RawInputs } from '../../calculators/engine/fields';
import { presentSummary } from '../../calculators/engine/present-result';
import type { ResultSummary } from '../../calculators/engine/result-view';
import type { Tool } from '../../calculators/engine/tool';
import { type FormValues, toRawInputs } from '../../components/fields/form-values';
import type { FieldFocus } from '../../components/fields/use-field-focus';
import { selectEnvironment } from '../../store/environment-selector';
import { useAppSelector } from '../../store/hooks';
import { createFormFeedback, type FormFeedback } from './form-feedback';

interface Calculation extends FormFeedback {
  inputs: RawInputs;
  evaluation: Evaluation;
  summary: ResultSummary | null;
  focusedKey: string | undefined;
}

const CalculationContext = createContext<Calculation | null>(null);

interface CalculationProviderProps {
  tool: Tool;
  control: Control<FormValues>;
  focus: FieldFocus;
  children: ReactNode;
}

/** Evaluates the form on each change. Of `children`, only the context's consumers render again. */
export function CalculationProvider({
  tool,
  control,
  focus,
  children,
}: CalculationProviderProps): ReactElement {
  const environment = useAppSelector(selectEnvironment);
  const values = useWatch({ control });
  const { touchedFields: blurredFields } = useFormState({ control });
  const focusedKey = useSyncExternalStore(focus.subscribe, focus.getFocusedKey);

  const { inputs, evaluation, summary } = useMemo(() => {
    const inputs = toRawInputs(values);
    const evaluation = evaluateTool(tool, inputs, environment);
    return { inputs, evaluation, summary: evaluation.result ? presentSummary(evaluation) : null };
  }, [tool, values, environment]);
  const feedback = createFormFeedback({
    evaluation,
    inputs,
    environment,
    focusedKey,
    blurredFields,
  });

  return (
    <CalculationContext value={{ ...feedback, inputs, evaluation, summary, focusedKey }}>
      {children}
    </CalculationContext>
  );
}

export function useCalculation(): Calculation {
  const calculation = useContext(CalculationContext);
  if (!calculation) {
    throw new Error('useCalculation was called outside a CalculationProvider');
  }
  return calculation;
}
