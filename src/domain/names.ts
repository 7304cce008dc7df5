import { MAX_NAME_LENGTH } from './limits';
import { createNameKey } from './text';

export type NameError = 'nameRequired' | 'nameTooLong' | 'nameTaken';

/** Validates the name of a collection or location against the names that it must differ from. */
export function validateName(name: string, siblingNames: readonly string[]): NameError | null {
  const nameKey = createNameKey(name);
  if (nameKey === '') return 'nameRequired';
  if (name.trim().length > MAX_NAME_LENGTH) return 'nameTooLong';
  return siblingNames.some((siblingName) => createNameKey(siblingName) === nameKey) ? 'nameTaken' : null;
}
