import type { StateCreator } from 'zustand';

import {
  listCalculations,
  type PastCalculation,
  saveCalculation,
} from '@/services/database/calcHistory';
import { calculateExpression } from '@/services/maths/calculator';
import type { Outcome } from '@/services/maths/outcome';
import type { AngleUnit } from '@/services/maths/trigonometry';

import type { ToastSlice } from './toastSlice';

export interface CalculatorSlice {
  expression: string;
  angleUnit: AngleUnit;
  /** Always belongs to the expression and unit beside it: changing either clears it. */
  calculation: Outcome<string> | null;
  /** Newest first. */
  pastCalculations: PastCalculation[];
  editExpression(expression: string): void;
  chooseAngleUnit(angleUnit: AngleUnit): void;
  runCalculation(): Promise<void>;
  loadCalculations(): Promise<void>;
}

type Creator = StateCreator<CalculatorSlice & ToastSlice, [], [], CalculatorSlice>;

const UNIT_NOTES: Record<AngleUnit, string> = { deg: ' (degrees)', rad: ' (radians)' };

export const createCalculatorSlice: Creator = (set, get) => ({
  expression: '',
  angleUnit: 'deg',
  calculation: null,
  pastCalculations: [],
  editExpression: (expression) => set({ expression, calculation: null }),
  chooseAngleUnit: (angleUnit) => set({ angleUnit, calculation: null }),
  async runCalculation() {
    const { expression, angleUnit, calculation: shown, showToast, loadCalculations } = get();
    if (shown) return;
    const calculation = calculateExpression(expression, angleUnit);
    set({ calculation });
    if (!calculation.ok) return;
    const note = /sin|cos|tan|°/i.test(expression) ? UNIT_NOTES[angleUnit] : '';
    await saveCalculation(expression.trim(), calculation.value + note).then(loadCalculations, () =>
      showToast('This result could not be added to your history.')
    );
  },
  loadCalculations: () =>
    listCalculations().then(
      (pastCalculations) => set({ pastCalculations }),
      () => get().showToast('Your calculator history could not be read.')
    ),
});
