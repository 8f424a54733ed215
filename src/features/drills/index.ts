export { DrillSuggestion } from './drill-suggestion';
export { DrillsScreen } from './drills-screen';
export { TechniqueReport } from './technique-report';
