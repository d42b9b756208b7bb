export { PlanPicker } from './PlanPicker';
export { ProFeatures } from './ProFeatures';
export { SubscriptionTerms } from './SubscriptionTerms';
