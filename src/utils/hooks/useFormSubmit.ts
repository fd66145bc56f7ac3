import {useRef, useState} from 'react';
import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import {toApiError} from '../../services/ApiError';
import {showErrorToast} from '../toasts';

interface FormSubmit {
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  isSaved: boolean;
}

/**
 * Validates `form` and calls `saveValues`, never twice at once. A failure keeps the values and
 * puts the server's messages under their fields; any other error goes to `onError`.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saveValues: (values: Output) => Promise<unknown>,
  onError: (error: unknown) => void = showErrorToast,
): FormSubmit {
  const isRunningRef = useRef(false);
  const [isSaved, setIsSaved] = useState(false);

  function displayError(error: unknown) {
    const fieldErrors = Object.entries(toApiError(error).fieldErrors).filter(
      ([name]) => name in form.getValues(),
    );
    fieldErrors.forEach(([name, [message]]) =>
      form.setError(name as FieldPath<Values>, {message}, {shouldFocus: true}),
    );
    if (fieldErrors.length === 0) {
      onError(error);
    }
  }

  const validateAndSave = form.handleSubmit(values =>
    saveValues(values).then(() => setIsSaved(true), displayError),
  );

  async function submitForm() {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      await validateAndSave().finally(() => (isRunningRef.current = false));
    }
  }

  return {submitForm, isSubmitting: form.formState.isSubmitting, isSaved};
}
