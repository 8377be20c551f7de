import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

/** The frame of each step of the import. */
export function ImportPage(props: Omit<ComponentProps<typeof Screen>, 'header'>): ReactElement {
  const navigation = useNavigation();
  return <Screen header={<ScreenHeader title="Import" onBack={navigation.goBack} />} {...props} />;
}
