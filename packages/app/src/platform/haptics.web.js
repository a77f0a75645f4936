// Browsers have no haptic engine, and they log an error for a vibration without a preceding tap.
export const playSelectionHaptic = () => {};
export const playImpactHaptic = () => {};
export const playSuccessHaptic = () => {};
export const playErrorHaptic = () => {};
