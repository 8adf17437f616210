import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { RawInputs } from '../../calculators/engine/fields';
import type { Tool } from '../../calculators/engine/tool';
import { getToolTitle } from '../../calculators/engine/tool-text';
import { findTool } from '../../calculators/registry';
import { createFormValues, type FormValues } from '../../components/fields/form-values';
import { useFieldFocus } from '../../components/fields/use-field-focus';
import { GuideSection } from '../../components/GuideSection';
import { PinButton } from '../../components/PinButton';
import { Disclaimer } from '../../components/result/Disclaimer';
import { EmptyState, StackScreen } from '../../design-system';
import { translate } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { CalculationProvider } from './calculation-context';
import { CalculatorFooter } from './CalculatorFooter';
import { CalculatorForm } from './CalculatorForm';
import { CalculatorResult } from './CalculatorResult';

/** Subscribes to no form state, so that a keystroke does not render it. */
function Calculator({ tool, inputs }: { tool: Tool; inputs?: RawInputs }): ReactElement {
  const { control, getValues, setValue } = useForm<FormValues>({
    defaultValues: createFormValues(tool.inputSchema, inputs),
  });
  const { focus, scrollRef, formRef } = useFieldFocus();
  return (
    <CalculationProvider tool={tool} control={control} focus={focus}>
      <StackScreen
        title={getToolTitle(tool.id)}
        headerAction={<PinButton toolId={tool.id} />}
        footer={<CalculatorFooter focus={focus} />}
        scrollRef={scrollRef}
        scrollViewProps={focus.scrollViewProps}
      >
        <CalculatorForm ref={formRef} control={control} setValue={setValue} focus={focus} />
        <CalculatorResult getValues={getValues} />
        <GuideSection guideIds={[tool.guideId]} />
        <Disclaimer />
      </StackScreen>
    </CalculationProvider>
  );
}

export function CalculatorScreen({
  route,
  navigation,
}: RootScreenProps<'Calculator'>): ReactElement {
  const { toolId, inputs } = route.params;
  const tool = findTool(toolId);
  if (tool) {
    // The form reads its initial values once, so new parameters need a new form.
    return <Calculator key={JSON.stringify(route.params)} tool={tool} inputs={inputs} />;
  }
  return (
    <StackScreen title={translate('calculator.unknownTool.header')}>
      <EmptyState
        icon="calculator-outline"
        title={translate('calculator.unknownTool.title')}
        message={translate('calculator.unknownTool.message')}
        action={{
          label: translate('calculator.unknownTool.action'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
        }}
      />
    </StackScreen>
  );
}
