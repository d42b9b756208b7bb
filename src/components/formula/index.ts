export { DisplayFormula } from './DisplayFormula';
export { drawFormula, FormulaScope, MATHS_SCALE, useFormulaSource } from './FormulaScope';
export { LETTER_WIDTH } from './MathsParagraph';
export { RichText } from './RichText';
export { Sideways } from './Sideways';
export { speakText } from './speech';
