import { useEffect, useState } from 'react';

import { FIELDS_BY_TAB, getFieldTab, NUMBER_FIELDS } from './form/fields';
import { showErrorToast } from '../../store/toast';

const isTextField = name =>
  name in NUMBER_FIELDS || FIELDS_BY_TAB.prompt.includes(name);

/** The selected tab, and `showInvalidField(name, message)`, which goes to a field on any tab. */
export const useEditorTab = (form, initialTab) => {
  const [selection, setSelection] = useState({
    tab: Object.keys(FIELDS_BY_TAB).includes(initialTab) ? initialTab : 'prompt'
  });

  // The field exists only once its tab has rendered.
  useEffect(() => {
    if (selection.focusedField) form.setFocus(selection.focusedField);
  }, [form, selection]);

  const showInvalidField = (name, message) => {
    setSelection({ tab: getFieldTab(name), focusedField: name });
    // Only a text field scrolls into view on focus.
    if (!isTextField(name)) showErrorToast(new Error(message));
  };

  return {
    tab: selection.tab,
    selectTab: tab => setSelection({ tab }),
    showInvalidField
  };
};
