import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PasswordField } from '@/components/ui/PasswordField';
import type { PasswordQuestion } from '@/services/csv/pickCsvFile';

import { ImportPage } from './ImportPage';

interface PasswordStepProps {
  question: PasswordQuestion;
  onSubmit(password: string): void;
}

export function PasswordStep({
  question: { rejectedPassword },
  onSubmit,
}: PasswordStepProps): ReactElement {
  const [password, setPassword] = useState(rejectedPassword ?? '');
  const submitPassword = (): void => onSubmit(password);
  return (
    <ImportPage unfinishedWork="preview">
      <Card isLeading>
        <EmptyState
          illustration="lock-closed-outline"
          title="This ZIP has a password"
          message="Zepp sends it in the e-mail with your export. Barefoot doesn’t keep it."
        >
          <PasswordField
            value={password}
            error={
              password === rejectedPassword ? 'That password doesn’t open this ZIP' : undefined
            }
            autoComplete="off"
            returnKeyType="go"
            onChangeText={setPassword}
            onSubmitEditing={submitPassword}
          />
          <Button label="Open" disabled={password === ''} onPress={submitPassword} />
        </EmptyState>
      </Card>
    </ImportPage>
  );
}
