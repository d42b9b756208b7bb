/** A phone's native stack looks after the focus; see the web twin. */
export function useFocusReturn(): void {}
