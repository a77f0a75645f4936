import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { botSchema } from '../form/botSchema';
import { FIELD_NAMES } from '../form/fields';
import { isDeepEqual, pickValues, setFormValues } from '../form/formValues';

const findDifferentFields = (first, second) =>
  FIELD_NAMES.filter(name => !isDeepEqual(first[name], second[name]));

/** A react-hook-form whose values are those of the draft `store`, in both directions. */
export const useDraftForm = store => {
  const form = useForm({
    defaultValues: store.getState().values,
    resolver: zodResolver(botSchema),
    mode: 'onTouched',
    // The field at fault can be on a tab that is not mounted.
    shouldFocusError: false
  });

  useEffect(() => {
    let isWritingForm = false;
    const copyToForm = ({ values }) => {
      const names = findDifferentFields(form.getValues(), values);
      if (names.length === 0) return;
      isWritingForm = true;
      setFormValues(form, pickValues(values, names));
      isWritingForm = false;
    };
    const copyToStore = () => {
      const values = pickValues(form.getValues(), FIELD_NAMES);
      if (
        !isWritingForm &&
        findDifferentFields(values, store.getState().values).length > 0
      )
        store.setState({ values });
    };

    copyToForm(store.getState());
    const unsubscribeStore = store.subscribe(copyToForm);
    const unsubscribeForm = form.subscribe({
      formState: { values: true },
      callback: copyToStore
    });
    return () => {
      unsubscribeStore();
      unsubscribeForm();
    };
  }, [form, store]);

  return form;
};
