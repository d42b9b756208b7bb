export { Callout } from './Callout';
export { CoverToggle } from './CoverToggle';
export { ExplanationBlock } from './ExplanationBlock';
export { FavouriteStar } from './FavouriteStar';
export { ReportButton } from './ReportButton';
export { SectionBar } from './SectionBar';
export { SummaryCard } from './SummaryCard';
export { LEVEL_NAMES, TopicRow } from './TopicRow';
export { TopicShortcut } from './TopicShortcut';
