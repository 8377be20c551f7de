import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getMember } from '@/db/memberQueries';
import { ProtectionContext } from '@/hooks/useContentVisibility';
import { useSelectedMember } from '@/hooks/useMembers';
import { isGoalBannerDue } from '@/services/goal/goalBanner';
import { renderScreen } from '@testing/renderScreen';
import { createWeightHistory } from '@testing/weightHistory';

import { GoalProgress } from './GoalProgress';
import { GoalReachedBanner } from './GoalReachedBanner';

function GoalComponents({ route }) {
  const member = useSelectedMember();
  return (
    <ProtectionContext value={route.params}>
      <GoalReachedBanner member={member} />
      <GoalProgress member={member} />
    </ProtectionContext>
  );
}

async function renderComponents(weightsKg, { visibility = 'visible', ...profile } = {}) {
  const { context, member, readings } = await createWeightHistory(weightsKg, {
    targetWeightKg: 73,
    ...profile,
  });
  const isBannerDue = () =>
    act(() =>
      context.database.read(async (db) => isGoalBannerDue(db, await getMember(db, member.id))),
    );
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

  it('is complete when the weight is displayed like the target', async () => {
    await renderComponents([75, 73.04], { targetWeightKg: 72.96 });
    expect(await screen.findByText('At your target')).toBeOnTheScreen();
  });

  it('opens the Goal form for a member without a target', async () => {
    const { openedRoutes } = await renderComponents([76], { targetWeightKg: null });
    fireEvent.press(await screen.findByRole('button', { name: 'Set a goal' }));
    expect(openedRoutes).toMatchObject([{ name: 'GoalEdit' }]);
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

  it('stays due while the numbers are hidden', async () => {
    const { isBannerDue } = await renderComponents([75, 73], { hidesNumbers: true });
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
