import { expo } from './expo';

// The version check needs Expo's servers, and objects to our newer Reanimated.
expo(['start', ...process.argv.slice(2)], {
  ABACUS_DEVELOPMENT: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
});
