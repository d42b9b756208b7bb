export { FunctionField } from './FunctionField';
export { GraphCanvas } from './GraphCanvas';
export { GraphControls } from './GraphControls';
