import type { FakeServices } from '../dev/node/createNodeServices';
import type { SqlConnection } from '../src/platform/sqlite';
import { createTestContext, createTestServices, type TestContext } from './createTestContext';
import { createTemporaryDirectory } from './setup/createTemporaryDirectory';

/** `once` fails one call, as a transient error does. `crash` fails that call and all later ones, as a kill does. */
export type FaultMode = 'once' | 'crash';

export const FAULT_MODES: readonly FaultMode[] = ['once', 'crash'];

/** Closing stays possible, because the system closes a killed process's files. */
const INFALLIBLE_METHODS = ['close', 'getDatabasePath'];

/** Replaces the file, archive, settings and database methods of `services` with ones that call `beforeCall` first. */
function interceptCalls(services: FakeServices, beforeCall: (name: string) => void): void {
  function intercept<Target extends object>(target: Target): Target {
    const entries = Object.entries(target).map(([name, member]: [string, unknown]) => {
      if (typeof member !== 'function' || INFALLIBLE_METHODS.includes(name)) return [name, member];
      const interceptedMethod = async (...parameters: unknown[]) => {
        beforeCall(name);
        const result: unknown = await member.apply(target, parameters);
        return name === 'openConnection' ? intercept(result as SqlConnection) : result;
      };
      return [name, interceptedMethod];
    });
    return Object.fromEntries(entries) as Target;
  }
  for (const key of ['sqlite', 'bundledCatalog', 'files', 'archive', 'settingsStorage'] as const) {
    Object.assign(services, { [key]: intercept(services[key]) });
  }
}

interface FaultScenario<Prepared> {
  /** Runs without faults, on a new directory for each fault. */
  prepare: (context: TestContext) => Promise<Prepared>;
  /** Its rejection is ignored. */
  perform: (context: TestContext, prepared: Prepared) => Promise<unknown>;
  /** Receives the app after a relaunch. */
  verify: (context: TestContext, prepared: Prepared) => Promise<void>;
}

/** Runs the scenario once for every N, failing the Nth file or database call of `perform`. Returns the last N. */
export async function injectEveryFault<Prepared>(
  mode: FaultMode,
  scenario: FaultScenario<Prepared>,
): Promise<number> {
  for (let faultIndex = 1; ; faultIndex += 1) {
    let isArmed = false;
    let callCount = 0;
    const directory = createTemporaryDirectory();
    const services = createTestServices(directory);
    interceptCalls(services, (name) => {
      if (!isArmed) return;
      callCount += 1;
      const isFaulty = mode === 'once' ? callCount === faultIndex : callCount >= faultIndex;
      if (isFaulty) throw new Error(`Injected fault in call ${callCount} (${name}).`);
    });
    const context = await createTestContext(directory, services);
    const prepared = await scenario.prepare(context);

    isArmed = true;
    await scenario.perform(context, prepared).catch(() => undefined);
    await context.database.close();
    isArmed = false;

    const relaunchedContext = await createTestContext(directory);
    await scenario.verify(relaunchedContext, prepared);
    await relaunchedContext.database.close();
    if (callCount < faultIndex) return callCount;
  }
}
