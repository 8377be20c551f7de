import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RadioRow } from '@/components/ui/RadioRow';

import { SCALE_FAULTS, type ScaleFault } from '../scale/scaleFaults';
import type { ScaleSimulator } from '../scale/ScaleSimulator';

const FAULTS = Object.keys(SCALE_FAULTS) as ScaleFault[];

export function ScaleFaultPicker({ scale }: { scale: ScaleSimulator }): ReactElement {
  const selectedFault = useStore(scale.fault);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title="Fault"
        subtitle={SCALE_FAULTS[selectedFault]}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        FAULTS.map((fault) => (
          <RadioRow
            key={fault}
            title={SCALE_FAULTS[fault]}
            isSelected={fault === selectedFault}
            onPress={() => scale.fault.setState(fault)}
          />
        ))}
    </>
  );
}
