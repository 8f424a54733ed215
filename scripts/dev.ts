import { expo } from './expo';

expo(['start', ...process.argv.slice(2)], { ABACUS_DEVELOPMENT: '1' });
