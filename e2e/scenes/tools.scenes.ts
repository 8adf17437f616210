import { TOOLS } from '../../mobile/src/calculators/registry';
import { SAMPLE_INPUTS } from '../../mobile/test-support/sample-inputs';
import { defineScenes } from '../support/scenes';

for (const { id: toolId } of TOOLS) {
  defineScenes('tool', {
    [toolId]: async ({ app, page }) => {
      const params = { toolId, inputs: SAMPLE_INPUTS[toolId] };
      await app.launch({ route: { name: 'Calculator', params } });
      await page.getByTestId('result-card').waitFor();
    },
  });
}
