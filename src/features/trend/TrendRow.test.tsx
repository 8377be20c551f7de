import { screen } from '@testing-library/react-native';

import { useSelectedMember } from '@/hooks/useMembers';
import { renderScreen } from '@testing/renderScreen';
import { createWeightHistory, STEADY_LOSS_KG } from '@testing/weightHistory';

import { TrendRow } from './TrendRow';

function SelectedTrendRow() {
  return <TrendRow member={useSelectedMember()} />;
}

async function renderRow(weightsKg, profile) {
  const { context } = await createWeightHistory(weightsKg, profile);
  await renderScreen(context, SelectedTrendRow);
}

it.each([
  ['Down 0.6 kg a week', STEADY_LOSS_KG],
  ['Up 0.6 kg a week', STEADY_LOSS_KG.toReversed()],
  ['Steady since Dec 20', Array(20).fill(80)],
  ['No weekly rate yet', [80, 79]],
])('says "%s"', async (expectedText, weightsKg) => {
  await renderRow(weightsKg);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
