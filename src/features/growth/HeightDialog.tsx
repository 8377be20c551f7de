import { useForm } from '@tanstack/react-form';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { getFieldProps } from '@/components/ui/formFields';
import { Text } from '@/components/ui/Text';
import {
  formatHeightInput,
  type HeightInput,
  parseHeightInput,
} from '@/domain/members/heightInput';
import type { Member } from '@/domain/members/member';
import type { ParsedInput } from '@/domain/metrics/metricInput';
import { HeightField } from '@/features/members';
import { useAction } from '@/hooks/useAction';
import { useFormStatus } from '@/hooks/useFormStatus';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices, useSetting } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { saveChildHeight } from '@/services/growth/saveChildHeight';

interface HeightDialogProps {
  member: Member;
  onClose(): void;
}

export function HeightDialog({ member, onClose }: HeightDialogProps): ReactElement {
  const { clock } = usePlatform();
  const { database } = useServices();
  const massUnit = useSetting('massUnit');
  const showToast = useToast();
  const saveHeight = useAction(async (heightCm: number) => {
    await saveChildHeight({ clock, database }, member.id, heightCm);
    showToast('Height saved');
    onClose();
  }, 'Couldn’t save. Try again.');

  const parseHeight = (height: HeightInput): ParsedInput =>
    parseHeightInput(height, massUnit, member.heightCm);
  const [defaultValues] = useState({ height: formatHeightInput(member.heightCm, massUnit) });
  const form = useForm({
    defaultValues,
    validators: {
      onChange: ({ value }) => ({ fields: { height: parseHeight(value.height).error } }),
    },
    onSubmit({ value }) {
      const heightCm = parseHeight(value.height).value;
      if (heightCm !== null) saveHeight.run(heightCm);
    },
  });
  const { hasChanges, submitForm } = useFormStatus(form);

  return (
    <Dialog
      title={`${member.name}’s height`}
      onClose={onClose}
      actions={
        <Button
          label={hasChanges ? 'Save height' : 'It’s still right'}
          isBusy={saveHeight.isPending}
          onPress={submitForm}
        />
      }
    >
      <Text color="foregroundSecondary">
        Measure barefoot, with heels against a wall. It applies from today, and earlier readings
        keep their BMI.
      </Text>
      <form.Field name="height">
        {(field) => <HeightField massUnit={massUnit} {...getFieldProps(field)} />}
      </form.Field>
    </Dialog>
  );
}
