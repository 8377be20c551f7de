import { type AnyFormApi, useStore } from '@tanstack/react-form';

import { useToast } from '@/hooks/useToast';

interface FormStatus {
  hasChanges: boolean;
  isSubmitting: boolean;
  /** Ignored during a submission, so a double tap submits once. */
  submitForm(): void;
}

export function useFormStatus(form: AnyFormApi): FormStatus {
  // `getFieldError` depends on this count, so the fields must render again when it changes.
  useStore(form.store, (state) => state.submissionAttempts);
  return {
    hasChanges: useStore(form.store, (state) => !state.isDefaultValue),
    isSubmitting: useStore(form.store, (state) => state.isSubmitting),
    submitForm() {
      if (!form.state.isSubmitting) void form.handleSubmit();
    },
  };
}

/** Returns the `onSubmitInvalid` handler for a form whose invalid field may be scrolled out of view. */
export function useInvalidFormToast(): () => void {
  const showToast = useToast();
  return () => showToast('Not saved yet. Check the marked fields.', 'danger');
}
