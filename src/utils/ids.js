import { v4 } from 'uuid';

/** Returns a random UUID. On phones, the entry installs `crypto.getRandomValues` first. */
export function createId() {
  return v4();
}
