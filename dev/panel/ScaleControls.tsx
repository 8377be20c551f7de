import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { NumberField } from '@/components/ui/TextField';
import { parseNumberInput } from '@/domain/units/numberInput';

import { ControlSection } from './ControlSection';
import { ControlSwitch } from './ControlSwitch';
import { ScaleFaultPicker } from './ScaleFaultPicker';
import type { ScaleSimulator } from '../scale/ScaleSimulator';

export function ScaleControls({ scale }: { scale: ScaleSimulator }): ReactElement {
  const { isPoweredOn, isPermitted, isLocationOn } = useStore(scale.radio);
  const [weightText, setWeightText] = useState('76.4');
  const [hasSocks, setHasSocks] = useState(false);
  const weightKg = parseNumberInput(weightText);

  function stepOn(): void {
    if (weightKg !== null) scale.stepOn({ weightKg, impedanceOhm: hasSocks ? null : undefined });
  }

  return (
    <ControlSection title="Scale">
      <Grid columnCount={2} gap={8}>
        <NumberField
          label="Weight on the scale"
          isLabelHidden
          unit="kg"
          value={weightText}
          onChangeText={setWeightText}
        />
        <Button label="Step on" disabled={weightKg === null} onPress={stepOn} />
        <Button label="Step off" variant="tinted" isSmall onPress={() => scale.stepOff()} />
        <Button label="Drop link" variant="tinted" isSmall onPress={() => scale.dropConnection()} />
      </Grid>
      <ControlSwitch label="Socks" isOn={hasSocks} onChange={setHasSocks} />
      <ControlSwitch
        label="Bluetooth"
        isOn={isPoweredOn}
        onChange={(isOn) => scale.radio.setState({ isPoweredOn: isOn })}
      />
      <ControlSwitch
        label="Bluetooth permission"
        isOn={isPermitted}
        onChange={(isOn) => scale.radio.setState({ isPermitted: isOn })}
      />
      <ControlSwitch
        label="Location (Android 11)"
        isOn={isLocationOn}
        onChange={(isOn) => scale.radio.setState({ isLocationOn: isOn })}
      />
      <ScaleFaultPicker scale={scale} />
    </ControlSection>
  );
}
