import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export async function keepScreenAwake<Value>(work: () => Promise<Value>): Promise<Value> {
  // The screen can lock again when every tag has been deactivated.
  const tag = randomUUID();
  activateKeepAwakeAsync(tag).catch(logFailure);
  try {
    return await work();
  } finally {
    deactivateKeepAwake(tag).catch(logFailure);
  }
}

/** Android rejects both calls while the app has no activity. That must not fail the work. */
function logFailure(error: unknown): void {
  console.warn('Cannot change the keep-awake state', error);
}
