import isEqual from 'lodash-es/isEqual';
import pickBy from 'lodash-es/pickBy';

/**
 * Returns currentValues with only the fields that the user changed, so that a
 * change which sync brought while the form was open is kept.
 */
export function mergeFormEdits({ initialValues, editedValues, currentValues }) {
  return {
    ...currentValues,
    ...pickBy(
      editedValues,
      (value, field) => !isEqual(value, initialValues[field]),
    ),
  };
}
