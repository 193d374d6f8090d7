import type {Grant} from '../../models/api';
import type {SecretStore} from '../ports';

/** One secret, so that an email is never paired with another's tokens. */
const KEY = 'signIn';

export interface SavedSignIn {
  email: string;
  /** Null once the server has refused it. */
  grant: Grant | null;
}

export async function readSignIn(
  secrets: SecretStore,
): Promise<SavedSignIn | null> {
  const saved = await secrets.read(KEY);
  return saved === null ? null : JSON.parse(saved);
}

export function saveSignIn(
  secrets: SecretStore,
  signIn: SavedSignIn,
): Promise<void> {
  return secrets.write(KEY, JSON.stringify(signIn));
}

export function forgetSignIn(secrets: SecretStore): Promise<void> {
  return secrets.remove(KEY);
}
