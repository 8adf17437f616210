import type { ReactElement } from 'react';

import type { ResultView } from '../../calculators/engine/result-view';
import { translate } from '../../i18n';
import { BreakdownCard } from './BreakdownCard';

/** The inputs of a result that is shown without its form. */
export function InputsCard({ view }: { view: ResultView }): ReactElement {
  return <BreakdownCard title={translate('calculator.inputsTitle')} lines={view.inputs} />;
}
