export { DisplayFormula } from './DisplayFormula';
export { drawFormula, FormulaScope, useFormulaSource } from './FormulaScope';
export { widthOfRuns } from './measure';
export { RichText } from './RichText';
export { Sideways } from './Sideways';
export { speakText } from './speech';
