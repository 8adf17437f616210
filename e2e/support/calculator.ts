import type { RawInputs } from '../../mobile/src/calculators/engine/fields';
import type { LaunchOptions, PreviewApp } from './preview-app';

export function openCalculator(
  app: PreviewApp,
  toolId: string,
  inputs?: RawInputs,
  options?: LaunchOptions,
): Promise<void> {
  return app.launch({ ...options, route: { name: 'Calculator', params: { toolId, inputs } } });
}
