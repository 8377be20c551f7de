import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ProtectionContext } from '@/hooks/useContentVisibility';
import { useSelectedMember } from '@/hooks/useMembers';
import { isGoalBannerDue } from '@/services/goal/goalBanner';
import { renderScreen } from '@testing/renderScreen';
import { createWeightHistory, STEADY_LOSS_KG } from '@testing/weightHistory';

import { GoalProgress } from './GoalProgress';
import { GoalReachedBanner } from './GoalReachedBanner';
import { GoalSummaryCard } from './GoalSummaryCard';

function GoalComponents({ route }) {
  const member = useSelectedMember();
  return (
    <ProtectionContext value={route.params}>
      <GoalReachedBanner member={member} />
      <GoalProgress member={member} />
      <GoalSummaryCard member={member} />
    </ProtectionContext>
  );
}

async function renderComponents(weightsKg, { targetWeightKg = 73, visibility = 'visible' } = {}) {
  const { context, member, readings } = await createWeightHistory(weightsKg, { targetWeightKg });
  const isBannerDue = () => act(() => context.database.read((db) => isGoalBannerDue(db, member)));
  return {
    readings,
    isBannerDue,
    ...(await renderScreen(context, GoalComponents, { visibility })),
  };
}

describe('GoalProgress', () => {
  it('shows the percentage and the remaining weight', async () => {
    await renderComponents([81.1, 76.4]);
    expect(await screen.findByText('58% of goal')).toBeOnTheScreen();
    expect(screen.getByText('3.4 kg to 73.0')).toBeOnTheScreen();
  });

  it('does not display a remainder of 0.0', async () => {
    await renderComponents([75, 73.04], { targetWeightKg: 72.96 });
    expect(await screen.findByText('Almost there')).toBeOnTheScreen();
  });

  it('opens Goal for a member without a target', async () => {
    const { openedRoutes } = await renderComponents([76], { targetWeightKg: null });
    fireEvent.press(await screen.findByRole('button', { name: 'Set a goal' }));
    expect(openedRoutes).toMatchObject([{ name: 'Goal' }]);
  });
});

describe('GoalSummaryCard', () => {
  it('shows the arrival', async () => {
    await renderComponents(STEADY_LOSS_KG);
    expect(await screen.findByText('73.0 kg around early March')).toBeOnTheScreen();
  });

  it('is absent without a forecast', async () => {
    await renderComponents([81.1, 76.4]);
    await screen.findByText('58% of goal');
    expect(screen.queryByText(/around/)).toBeNull();
  });
});

describe('GoalReachedBanner', () => {
  it('describes the achievement', async () => {
    await renderComponents([75, 74, 73]);
    expect(
      await screen.findByText(/You made it to 73\.0 kg: 2\.0 kg down in 3 days\./),
    ).toBeOnTheScreen();
  });

  it('is no longer due once it is on the screen', async () => {
    const { isBannerDue } = await renderComponents([75, 73]);
    await screen.findByText('Goal reached');
    expect(await isBannerDue()).toBe(false);
  });

  it('stays due behind the lock', async () => {
    const { isBannerDue } = await renderComponents([75, 73], { visibility: 'locked' });
    await screen.findByText('100% of goal');
    expect(await isBannerDue()).toBe(true);
  });

  it('closes when it is dismissed', async () => {
    await renderComponents([75, 73]);
    fireEvent.press(await screen.findByRole('button', { name: 'Dismiss' }));
    expect(screen.queryByText('Goal reached')).toBeNull();
  });

  it('closes when its reading is deleted', async () => {
    const { services, readings } = await renderComponents([75, 73]);
    await screen.findByText('Goal reached');
    await act(() => services.readings.deleteReading(readings[1].id));
    await waitFor(() => expect(screen.queryByText('Goal reached')).not.toBeOnTheScreen());
  });
});
