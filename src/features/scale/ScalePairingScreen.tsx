import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Flex';
import { Footnote } from '@/components/ui/Footnote';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { StackScreenProps } from '@/routes';
import type { NearbyScale } from '@/services/scale/scaleDiscovery';
import { useTheme } from '@/theme/theme';

import { Dial } from './Dial';
import { NearbyScaleList } from './NearbyScaleList';
import { PairedScaleCard } from './PairedScaleCard';
import { useBluetoothWarning } from './useBluetoothWarning';
import { useScaleDiscovery } from './useScaleDiscovery';

export function ScalePairingScreen({ navigation }: StackScreenProps<'ScalePairing'>): ReactElement {
  const { scale } = useServices();
  const { colors } = useTheme();
  const showToast = useToast();
  const device = useStore(scale, (state) => state.device);
  const { status, scales } = useScaleDiscovery();
  const warning = useBluetoothWarning(status);
  const unpairedScales = scales.filter(({ id }) => id !== device?.id);

  const pairScale = useAction(async (nearbyScale: NearbyScale) => {
    await scale.pairScale(nearbyScale);
    showToast('Scale paired');
    navigation.popTo('Tabs', { screen: 'Measurement' });
  }, 'Couldn’t pair the scale. Try again.');

  return (
    <Screen header={<ScreenHeader title="Scale pairing" onBack={navigation.goBack} />}>
      {warning && <Notice {...warning} />}
      {device && <PairedScaleCard device={device} />}
      <Card isLeading={!device}>
        <EmptyState
          illustration={
            <Dial size={device ? 110 : 160} progress={unpairedScales.length > 0 ? 1 : 0}>
              <Icon name="scale" size={device ? 44 : 64} />
            </Dial>
          }
          title={device ? 'Pair a different scale' : 'Wake your scale'}
          message="Step on your Etekcity ESF-551 to wake it. If the VeSync app is open, close it first."
        >
          {!warning && unpairedScales.length === 0 && (
            <Row justify="center" gap={8}>
              <ActivityIndicator color={colors.accent} />
              <Text variant="labelStrong" color="accent">
                Looking for scales
              </Text>
            </Row>
          )}
        </EmptyState>
      </Card>
      {unpairedScales.length > 0 && (
        <NearbyScaleList scales={unpairedScales} onPair={pairScale.run} />
      )}
      <ListCard>
        <ListRow
          title="Scale check"
          subtitle="Not connecting? Find out why"
          badge="pulse"
          onPress={() => navigation.navigate('ScaleCheck')}
        />
      </ListCard>
      <Footnote>
        The scale passes a small current through bare feet, so ask your doctor first if you are
        pregnant, and don’t use it with a pacemaker or another implanted device.
      </Footnote>
    </Screen>
  );
}
