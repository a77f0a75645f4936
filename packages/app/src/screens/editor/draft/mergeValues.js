import { FIELD_NAMES } from '../form/fields';
import { isSameValue, pickValues } from '../form/formValues';

// These have a meaning only together: merged apart, an order of $50 could become 50% of equity.
const LINKED_FIELDS = [
  ['sizingValue', 'sizingMode'],
  ['model', 'providerKeyId']
];

/** The fields that merge and conflict as one with `name`. The first one names the group. */
export const getFieldGroup = name =>
  LINKED_FIELDS.find(names => names.includes(name)) ?? [name];

export const isSameGroup = (name, firstValues, secondValues) =>
  getFieldGroup(name).every(member =>
    isSameValue(member, firstValues, secondValues)
  );

/** A three-way merge of form values. A field that both sides changed keeps its local value. */
export const mergeValues = (base, local, remote) => {
  const isChanged = (name, values) => !isSameGroup(name, values, base);
  const incomingFields = FIELD_NAMES.filter(
    name => isChanged(name, remote) && !isSameGroup(name, remote, local)
  );
  return {
    values: {
      ...local,
      ...pickValues(
        remote,
        incomingFields.filter(name => !isChanged(name, local))
      )
    },
    conflictFields: incomingFields.filter(name => isChanged(name, local))
  };
};
