export { FeedbackForm } from './FeedbackForm';
export { HandoverPanel, isHandedOver } from './HandoverPanel';
export { ReportChoiceDialog } from './ReportChoiceDialog';
export { SendBar } from './SendBar';
export { ThankYou } from './ThankYou';
