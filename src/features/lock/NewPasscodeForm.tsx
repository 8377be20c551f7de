import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { PASSCODE_LENGTHS } from '@/domain/lock/lock';
import { useServices } from '@/hooks/useServices';

import { PasscodeInput } from './PasscodeInput';

const LENGTH_OPTIONS = PASSCODE_LENGTHS.map((value) => ({ value, label: `${value} digits` }));

/** Takes a new passcode twice and saves it. */
export function NewPasscodeForm({ onSaved }: { onSaved(): void }): ReactElement {
  const { lock } = useServices();
  const [digitCount, setDigitCount] = useState<number>(PASSCODE_LENGTHS[0]);
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const isConfirming = firstEntry !== null;

  async function submitEntry(passcode: string): Promise<boolean> {
    if (!isConfirming) {
      setFirstEntry(passcode);
      setHasMismatch(false);
      return true;
    }
    if (passcode !== firstEntry) {
      setFirstEntry(null);
      setHasMismatch(true);
      return false;
    }
    await lock.enableLock(passcode);
    onSaved();
    return true;
  }

  return (
    <Column align="center" gap={20}>
      <PasscodeInput
        key={digitCount}
        title={isConfirming ? 'Enter it again' : 'Choose a new passcode'}
        hint={isConfirming ? 'Once more, to be sure.' : 'You’ll need it to open Barefoot.'}
        error={hasMismatch ? 'Those didn’t match. Try again.' : undefined}
        digitCount={digitCount}
        onSubmit={submitEntry}
        failureMessage="Couldn’t save your passcode. Try again."
      />
      {isConfirming ? (
        <Button label="Start again" variant="plain" onPress={() => setFirstEntry(null)} />
      ) : (
        <SegmentedControl
          label="Passcode length"
          options={LENGTH_OPTIONS}
          value={digitCount}
          onChange={setDigitCount}
          width={236}
        />
      )}
    </Column>
  );
}
