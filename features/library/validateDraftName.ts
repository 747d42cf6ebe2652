import { MAX_DRAFT_NAME_LENGTH } from '@/core/limits';

/** Returns the message for an invalid name, or null. `name` is already normalized. */
export function validateDraftName(name: string): string | null {
  if (name === '') return 'Enter a name.';
  if (Array.from(name).length > MAX_DRAFT_NAME_LENGTH) {
    return `Use ${MAX_DRAFT_NAME_LENGTH} characters or fewer.`;
  }
  return null;
}
