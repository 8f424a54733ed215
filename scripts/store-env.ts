import { readFileSync } from 'node:fs';

/** What the store profile sets, and examples of what its publisher must add. */
export const STORE_ENV = {
  ...JSON.parse(readFileSync('eas.json', 'utf8')).build.store.env,
  ABACUS_PRIVACY_URL: 'https://example.com/privacy',
  ABACUS_TERMS_URL: 'https://example.com/terms',
};
