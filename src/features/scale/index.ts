export { Dial } from './Dial';
export { ScalePairingScreen } from './ScalePairingScreen';
export { useBluetoothWarning } from './useBluetoothWarning';
