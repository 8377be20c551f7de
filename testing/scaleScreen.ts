import { act, screen, userEvent } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import type { MeasurementFields } from '@dev/scale/frameEncoder';
import { SIMULATED_SCALE } from '@dev/scale/ScaleSimulator';

import { renderScreen } from './renderScreen';
import type { TestContext } from './testContext';

/** Renders a screen that shows the scale's status, and waits until it is connected. */
export async function renderWithScale(
  context: TestContext,
  component: ComponentType,
): ReturnType<typeof renderScreen> {
  const renderedScreen = await renderScreen(context, component);
  await act(() => renderedScreen.services.scale.pairScale(SIMULATED_SCALE));
  context.bluetooth.wakeScale();
  await screen.findByText('Connected');
  return renderedScreen;
}

/** By default a stable frame of 70 kg and 520 Ω. */
export function sendFrame(
  { bluetooth }: TestContext,
  fields: Partial<MeasurementFields> = {},
): Promise<void> {
  return act(async () => bluetooth.sendFrame({ weightKg: 70, impedanceOhm: 520, ...fields }));
}

export async function pressEnabledButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
