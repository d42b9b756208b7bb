export { AnswerCard, AnswerLine, CHECK_FIELDS, NoAnswer } from './Answer';
export { AnswerText } from './AnswerText';
export { CalculatorPad } from './CalculatorPad';
export { CellGrid, describeCellErrors } from './CellGrid';
export { MathsField } from './MathsField';
export { MatrixAnswer } from './MatrixAnswer';
export { ToolPage } from './ToolPage';
export { Unknowns, Verdict } from './Unknowns';
