import { act } from '@testing-library/react-native';

/** FlashList sets state in the frame after its first layout. Call this once in its test files. */
export function runAnimationFramesInAct(): void {
  const requestFrame = globalThis.requestAnimationFrame;
  globalThis.requestAnimationFrame = (callback) =>
    requestFrame((time) => act(() => callback(time)));
}
