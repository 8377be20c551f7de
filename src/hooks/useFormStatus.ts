import { type AnyFormApi, useStore } from '@tanstack/react-form';

import { useToast } from '@/hooks/useToast';

interface FormStatus {
  hasChanges: boolean;
  isSubmitting: boolean;
  /** Ignored during a submission, so a double tap submits once. */
  submitForm(): void;
}

export function useFormStatus(form: AnyFormApi): FormStatus {
  return {
    hasChanges: useStore(form.store, (state) => !state.isDefaultValue),
    isSubmitting: useStore(form.store, (state) => state.isSubmitting),
    submitForm() {
      if (form.state.isSubmitting) return;
      // `getFieldError` returns only the errors of blurred fields.
      for (const name of Object.keys(form.state.fieldMeta)) {
        form.setFieldMeta(name, (meta) => ({ ...meta, isBlurred: true }));
      }
      void form.handleSubmit();
    },
  };
}

/** Returns the `onSubmitInvalid` handler for a form whose invalid field may be scrolled out of view. */
export function useInvalidFormToast(): () => void {
  const showToast = useToast();
  return () => showToast('Not saved yet. Check the marked fields.', 'danger');
}
