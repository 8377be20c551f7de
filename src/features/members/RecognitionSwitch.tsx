import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSetting } from '@/hooks/useServices';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

export function RecognitionSwitch({ icon }: { icon?: IconName }): ReactElement {
  const isOn = useSetting('recognizesMembers');
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      title="Recognise us automatically"
      subtitle="Asks only when it’s unsure"
      icon={icon}
      isOn={isOn}
      onChange={(recognizesMembers) => updateSettings({ recognizesMembers })}
    />
  );
}
