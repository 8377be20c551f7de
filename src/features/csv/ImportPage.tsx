import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

/** The frame of each step of the import. */
export function ImportPage(props: Omit<ComponentProps<typeof Screen>, 'header'>): ReactElement {
  const navigation = useNavigation();
  return <Screen header={<ScreenHeader title="Import" onBack={navigation.goBack} />} {...props} />;
}
