import { createRuntime, type Runtime } from '../../src/lib/createRuntime';
import type { Services } from '../../src/native/services';

export async function startRuntime(services: Services): Promise<Runtime> {
  const runtime = createRuntime(services);
  await runtime.start();
  return runtime;
}
