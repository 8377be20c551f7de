import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the digits of `passcode` on the keypad and waits for the result. */
export async function enterPasscode(passcode: string): Promise<void> {
  for (const digit of passcode) {
    await act(async () => fireEvent.press(screen.getByLabelText(digit)));
  }
}
