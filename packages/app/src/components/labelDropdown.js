/** A phone's screen reader needs no name for the dropdown's modal. See the web twin. */
export const labelDropdown = () => {};
