import { FIELD_NAMES } from '../form/fields';
import { isSameValue } from '../form/formValues';

/** A three-way merge of form values. A field that both sides changed keeps its local value. */
export const mergeValues = (base, local, remote) => {
  const values = { ...local };
  const conflictFields = [];
  for (const name of FIELD_NAMES) {
    if (isSameValue(name, remote, base) || isSameValue(name, remote, local))
      continue;
    if (isSameValue(name, local, base)) values[name] = remote[name];
    else conflictFields.push(name);
  }
  return { values, conflictFields };
};
