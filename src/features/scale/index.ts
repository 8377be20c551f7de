export { Dial } from './Dial';
export { ScaleCheckScreen } from './ScaleCheckScreen';
export { ScalePairingScreen } from './ScalePairingScreen';
export { useBluetoothWarning } from './useBluetoothWarning';
