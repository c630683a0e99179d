import { get } from 'react-hook-form';

import { useMutationRunner } from './useMutationRunner';

/** Returns whether the form has a field for each of `fields`. */
function setFieldErrors(form, fields) {
  const values = form.getValues();
  const formFields = fields.filter(
    ({ path }) => get(values, path) !== undefined,
  );
  formFields.forEach(({ path, message }, index) =>
    form.setError(
      path,
      { type: 'server', message },
      { shouldFocus: index === 0 },
    ),
  );
  return fields.length > 0 && formFields.length === fields.length;
}

/**
 * Validates a react-hook-form form and sends it through `useMutationRunner`.
 * The fields of a 422 appear beside their inputs, and Retry sends the current
 * values.
 *
 * @example
 * const [submit, { isLoading }] = useFormSubmit(form, useUpdateFarmMutation(), {
 *   buildArgument: values => ({ farmId, ...values }),
 *   onSuccess: () => navigation.goBack(),
 * });
 */
export function useFormSubmit(
  form,
  mutation,
  { buildArgument = values => values, onSuccess, onError } = {},
) {
  const [runMutation, state] = useMutationRunner(mutation, {
    onSuccess,
    onError: (error, argument) =>
      onError?.(error, argument) === true || setFieldErrors(form, error.fields),
    onRetry: submitForm,
  });

  async function submitForm() {
    if (!state.isLoading) {
      await form.handleSubmit(values => runMutation(buildArgument(values)))();
    }
  }

  return [submitForm, state];
}
