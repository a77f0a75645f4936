/**
 * Names the dialog and the menu around `option`, a DOM node or null. ARIA requires both, and
 * react-native-select-dropdown passes only `testID` to them.
 */
export const labelDropdown = (option, label) => {
  option?.closest('[aria-modal]').setAttribute('aria-label', label);
  option?.closest('[data-testid=dropdown]').setAttribute('role', 'menu');
};
