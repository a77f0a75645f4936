import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { FIELDS_BY_TAB, getFieldTab, NUMBER_FIELDS } from './form/fields';
import { showErrorToast } from '../../store/toast';

const isTextField = name =>
  name in NUMBER_FIELDS || FIELDS_BY_TAB.prompt.includes(name);

/** The tab in the route parameter `tab`. `showInvalidField(name, message)` goes to a field on any tab. */
export const useEditorTab = form => {
  const navigation = useNavigation();
  const { params } = useRoute();
  const tab = Object.keys(FIELDS_BY_TAB).includes(params?.tab)
    ? params.tab
    : 'prompt';
  const [focusRequest, setFocusRequest] = useState(null);

  // The field exists only once its tab has rendered.
  useEffect(() => {
    if (focusRequest && getFieldTab(focusRequest.name) === tab)
      form.setFocus(focusRequest.name);
  }, [form, focusRequest, tab]);

  const selectTab = nextTab => {
    Keyboard.dismiss();
    setFocusRequest(null);
    navigation.setParams({ tab: nextTab });
  };

  const showInvalidField = (name, message) => {
    navigation.setParams({ tab: getFieldTab(name) });
    // Only a text field scrolls into view on focus.
    if (isTextField(name)) setFocusRequest({ name });
    else showErrorToast(new Error(message));
  };

  return { tab, selectTab, showInvalidField };
};
