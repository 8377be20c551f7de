import { useRef } from 'react';

import type { TextInputHandle, TextInputProps } from '@/components/ui/TextInput';

interface FocusOrder {
  focusInput(index: number): void;
  getInputProps(
    index: number,
  ): Pick<TextInputProps, 'ref' | 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'>;
}

/** Gives `inputCount` inputs a Next key that focuses the following one, and the last a Done key. */
export function useFocusOrder(inputCount: number): FocusOrder {
  const inputsRef = useRef<(TextInputHandle | null)[]>([]);
  const focusInput = (index: number): void => inputsRef.current[index]?.focus();

  return {
    focusInput,
    getInputProps(index) {
      const isLast = index === inputCount - 1;
      return {
        ref(input) {
          inputsRef.current[index] = input;
        },
        enterKeyHint: isLast ? 'done' : 'next',
        submitBehavior: isLast ? 'blurAndSubmit' : 'submit',
        onSubmitEditing: () => focusInput(index + 1),
      };
    },
  };
}
