import type { NoticeProps } from '@/components/ui/Notice';
import type { BluetoothStatus } from '@/domain/scale/connectionEvent';
import { useAction } from '@/hooks/useAction';
import { usePlatform } from '@/hooks/usePlatform';

/** Returns the notice for a `status` that the user must resolve, or null for any other. */
export function useBluetoothWarning(status: BluetoothStatus): NoticeProps | null {
  const { systemActions } = usePlatform();
  const openSettings = useAction(systemActions.openSettings, 'Couldn’t open Settings.');

  switch (status) {
    case 'permissionNeeded':
      return {
        title: 'Bluetooth permission needed',
        action: { label: 'Open Settings', onPress: openSettings.run },
      };
    case 'poweredOff':
      return { title: 'Turn on Bluetooth', icon: 'bluetooth' };
    case 'locationOff':
      return {
        title: 'Turn on Location',
        message: 'Android needs it to find the scale',
        icon: 'location',
      };
    case 'unsupported':
      return { title: 'Bluetooth isn’t available on this phone' };
    default:
      return null;
  }
}
