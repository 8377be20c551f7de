import { useForm } from '@tanstack/react-form';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { getTextFieldProps } from '@/components/ui/formFields';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { MAX_NAME_LENGTH } from '@/domain/members/member';
import { getNameError } from '@/domain/members/memberForm';
import { useFormStatus } from '@/hooks/useFormStatus';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

import { useFriendAction } from './useFriendAction';

interface DisplayNameDialogProps {
  displayName: string;
  onClose(): void;
}

export function DisplayNameDialog({ displayName, onClose }: DisplayNameDialogProps): ReactElement {
  const { friends } = useServices();
  const showToast = useToast();
  const saveName = useFriendAction(async (name: string) => {
    await friends.changeDisplayName(name);
    onClose();
    showToast('Name saved');
  });
  const form = useForm({
    defaultValues: { displayName },
    canSubmitWhenInvalid: true,
    onSubmit: ({ value }) => saveName.run(value.displayName.trim()),
  });
  const { submitForm } = useFormStatus(form);

  return (
    <Dialog
      title="Your name"
      onClose={onClose}
      actions={<Button label="Save" isBusy={saveName.isPending} onPress={submitForm} />}
    >
      <form.Field
        name="displayName"
        validators={{ onChange: ({ value }) => getNameError(value.trim()) }}
      >
        {(field) => (
          <TextField
            label="Name"
            hint="Your friends see it, and so does anyone who has your code."
            autoCapitalize="words"
            autoComplete="name"
            maxLength={MAX_NAME_LENGTH}
            enterKeyHint="done"
            onSubmitEditing={submitForm}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
      {saveName.error !== undefined && <Notice title={saveName.error} />}
    </Dialog>
  );
}
