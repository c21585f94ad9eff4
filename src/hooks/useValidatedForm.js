import mapValues from 'lodash-es/mapValues';
import { useForm } from 'react-hook-form';
import { translateError } from '../locales/translateError';

/** useForm, with validate(values) as a validator from `domain/records/validation.js`. */
export function useValidatedForm({ defaultValues, validate }) {
  return useForm({
    defaultValues,
    resolver: values => ({
      values,
      errors: mapValues(validate(values), error => ({
        type: error.code,
        message: translateError(error),
      })),
    }),
  });
}
