import { copyText } from '@/services/device/clipboard';
import { useStore } from '@/store';

export function useCopyFormula(): (latex: string) => Promise<void> {
  const showToast = useStore((state) => state.showToast);
  return async (latex) =>
    showToast(
      (await copyText(latex)) ? 'Formula copied as LaTeX.' : 'The formula could not be copied.'
    );
}
