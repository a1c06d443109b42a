import { useState } from 'react';
import * as z from 'zod/mini';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { getErrorFieldName } from '../../sync/accountFields';
import { getUserMessage } from '../../utils/errors';

/**
 * Holds a form's text and errors. `submit(schemas, action)` validates the
 * fields that `schemas` names, and passes their parsed values to `action`.
 */
export function useForm(initialValues = {}) {
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState({});
  const [runningAction, setRunningAction] = useState(null);
  const [submittedValues, setSubmittedValues] = useState(initialValues);
  // Leaving after a refused attempt is deliberate, so only unsubmitted text counts.
  useDiscardConfirmation(
    Object.entries(values).some(
      ([name, text]) => text !== '' && text !== submittedValues[name],
    ),
  );

  function showFailure(error) {
    const fieldName = getErrorFieldName(error);
    const location = fieldName in values ? fieldName : 'form';
    setErrors({ [location]: getUserMessage(error) });
  }

  async function submit(schemas, action, actionName = 'submit') {
    if (runningAction) {
      return;
    }
    const { data, error } = z.object(schemas).safeParse(values);
    const issues = error?.issues ?? [];
    setErrors(
      Object.fromEntries(issues.map(issue => [issue.path[0], issue.message])),
    );
    if (error) {
      return;
    }
    setSubmittedValues(values);
    setRunningAction(actionName);
    try {
      await action(data);
    } catch (failure) {
      showFailure(failure);
    } finally {
      setRunningAction(null);
    }
  }

  const getFieldProps = name => ({
    value: values[name],
    error: errors[name],
    onChangeText(text) {
      setValues(current => ({ ...current, [name]: text }));
      setErrors(current => ({ ...current, [name]: null, form: null }));
    },
  });

  return {
    values,
    getFieldProps,
    submit,
    clearErrors: () => setErrors({}),
    errorMessage: errors.form,
    runningAction,
    isSubmitting: runningAction === 'submit',
  };
}
