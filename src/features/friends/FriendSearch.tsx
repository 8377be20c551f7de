import { useForm } from '@tanstack/react-form';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { getFieldError, getTextFieldProps } from '@/components/ui/formFields';
import { TextField } from '@/components/ui/TextField';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { friendCodeSchema } from '@/domain/friends/friendCode';
import type { FriendProfile } from '@/domain/friends/friendship';
import { useFormStatus } from '@/hooks/useFormStatus';
import { useServices } from '@/hooks/useServices';

import { SendRequestDialog } from './SendRequestDialog';
import { useFriendAction } from './useFriendAction';

export function FriendSearch({ sharedReadings }: { sharedReadings: string }): ReactElement {
  const { friends } = useServices();
  const [addressee, setAddressee] = useState<FriendProfile | null>(null);
  const lookUpCode = useFriendAction(async (codeText: string) => {
    const profile = await friends.lookUpCode(codeText);
    Keyboard.dismiss();
    setAddressee(profile);
  });
  const form = useForm({
    defaultValues: { codeText: '' },
    listeners: { onChange: lookUpCode.clearError },
    onSubmit: ({ value }) => lookUpCode.run(value.codeText),
  });
  const { submitForm } = useFormStatus(form);
  const isStacked = useHasLargeText();
  const Container = isStacked ? Column : Row;

  function resetSearch(): void {
    setAddressee(null);
    form.reset();
  }

  return (
    <View>
      <Container align={isStacked ? 'stretch' : 'flex-start'} gap={8}>
        <Column fills={!isStacked}>
          <form.Field name="codeText" validators={{ onSubmit: friendCodeSchema }}>
            {(field) => (
              <TextField
                label="Friend’s code"
                isLabelHidden
                isOnBackground
                placeholder="Enter a friend’s code"
                icon="search"
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="search"
                onSubmitEditing={submitForm}
                {...getTextFieldProps(field)}
                error={getFieldError(field) ?? lookUpCode.error}
              />
            )}
          </form.Field>
        </Column>
        <Button
          label="Find"
          variant="tinted"
          isBusy={lookUpCode.isPending}
          onPress={submitForm}
          style={styles.button}
        />
      </Container>
      {addressee && (
        <SendRequestDialog
          addressee={addressee}
          sharedReadings={sharedReadings}
          onSent={resetSearch}
          onClose={() => setAddressee(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ button: { minHeight: 48 } });
