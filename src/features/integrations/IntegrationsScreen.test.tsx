import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { exportJobs } from '@/db/schema/exportJobs';
import { useExportRemovalText } from '@/hooks/useExportRemovalText';
import { useSelectedMember } from '@/hooks/useMembers';
import { HEALTH_CONNECT } from '@/platform/health/healthConnect';
import { renderScreen } from '@testing/renderScreen';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { IntegrationsScreen } from './IntegrationsScreen';
import { useIntegrationSummary } from './useIntegrationSummary';

async function createHousehold(healthState = {}) {
  const context = await createTestContext();
  context.healthStore.store.setState(healthState);
  return {
    context,
    sam: await addMember(context),
    maya: await addMember(context, { name: 'Maya' }),
  };
}

/** Sam's link to Google Health is on, and one reading waits for it. */
async function createLinkedHousehold() {
  const { context, sam } = await createHousehold();
  await context.secureStore.setItem(`fitnessToken.${context.account.id}`, 'token');
  await context.settings.update({ fitnessOn: true, exportMemberId: sam.id });
  await addScaleReading(context, sam);
  return context;
}

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function switchOn(name) {
  await pressControl('switch', name);
  await pressControl('button', 'Continue');
}

afterEach(() => jest.restoreAllMocks());

describe('the health store', () => {
  it('connects for the chosen member', async () => {
    const { context, maya } = await createHousehold();
    await renderScreen(context, IntegrationsScreen);
    await pressControl('switch', 'Apple Health');
    await pressControl('radio', /Maya/);
    await pressControl('button', 'Continue');
    expect(await screen.findByText('Maya’s readings')).toBeOnTheScreen();
    expect(context.settings.getState()).toMatchObject({
      healthStoreOn: true,
      exportMemberId: maya.id,
    });
  });

  it('stays off when the permission is denied', async () => {
    const { context } = await createHousehold({ permission: 'none' });
    await renderScreen(context, IntegrationsScreen);
    await switchOn('Apple Health');
    expect(await screen.findByText('Permission denied')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Apple Health' })).not.toBeChecked();
  });

  it('names the items that are not permitted', async () => {
    const { context } = await createHousehold({ permission: 'weightOnly' });
    await renderScreen(context, IntegrationsScreen);
    await switchOn('Apple Health');
    expect(await screen.findByText('Partly permitted')).toBeOnTheScreen();
    expect(screen.getByLabelText('BMI, not permitted')).toBeOnTheScreen();
  });

  it('checks the permission again when the app resumes', async () => {
    const { context } = await createHousehold();
    await renderScreen(context, IntegrationsScreen);
    await switchOn('Apple Health');
    await act(async () => context.appState.setState({ status: 'background' }));
    context.healthStore.store.setState({ permission: 'none' });
    await act(async () => context.appState.setState({ status: 'active' }));
    expect(await screen.findByText('Permission denied')).toBeOnTheScreen();
  });

  it('offers the download when it is not installed', async () => {
    const { context } = await createHousehold({
      product: HEALTH_CONNECT,
      availability: 'notInstalled',
    });
    await renderScreen(context, IntegrationsScreen);
    await pressControl('button', 'Get Health Connect');
    expect(context.healthStore.wereSettingsOpened).toBe(true);
  });

  it('sends the earlier readings after a confirmation', async () => {
    const { context, sam } = await createHousehold();
    await addScaleReading(context, sam);
    await renderScreen(context, IntegrationsScreen);
    await switchOn('Apple Health');
    await pressControl('button', 'Send earlier readings too');
    await pressControl('button', 'Send');
    await waitFor(() => expect(context.healthStore.records).toHaveLength(4));
  });

  it('keeps the member of the other switch', async () => {
    await renderScreen(await createLinkedHousehold(), IntegrationsScreen);
    await pressControl('switch', 'Apple Health');
    expect(screen.getByText(/from Sam’s new readings/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('Google Health', () => {
  it('reports a failure to connect', async () => {
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('No network'));
    const { context } = await createHousehold();
    await renderScreen(context, IntegrationsScreen);
    await switchOn('Google Health');
    expect(await screen.findAllByText(/Couldn’t connect to Google Health/)).not.toEqual([]);
    expect(context.loggedErrors.splice(0)).toHaveLength(1);
  });

  it('counts the changes that wait for a connection', async () => {
    await renderScreen(await createLinkedHousehold(), IntegrationsScreen);
    expect(await screen.findByText('1 change waiting')).toBeOnTheScreen();
  });

  it('offers to reconnect when the token is gone', async () => {
    const context = await createLinkedHousehold();
    context.secureStore.values.clear();
    await renderScreen(context, IntegrationsScreen);
    expect(await screen.findByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
  });

  it('disconnects after a confirmation', async () => {
    const context = await createLinkedHousehold();
    await renderScreen(context, IntegrationsScreen);
    await pressControl('switch', 'Google Health');
    expect(context.settings.getState().fitnessOn).toBe(true);
    await pressControl('button', 'Disconnect');
    expect(context.settings.getState().fitnessOn).toBe(false);
  });

  it('says that the value of a refused delete stays there', async () => {
    const context = await createLinkedHousehold();
    const entries = [{ type: 'weight', externalId: 'point', takenAt: 0, revision: 1 }];
    await context.database.write('local', (db) =>
      db.update(exportJobs).set({ action: 'delete', state: 'failed', revision: 2, entries }),
    );
    await renderScreen(context, IntegrationsScreen);
    expect(await screen.findByText(/they stay until you remove them there/)).toBeOnTheScreen();
  });

  it('lets the user dismiss a refused change', async () => {
    const context = await createLinkedHousehold();
    await context.database.write('local', (db) => db.update(exportJobs).set({ state: 'failed' }));
    await renderScreen(context, IntegrationsScreen);
    await pressControl('button', 'Dismiss');
    await waitFor(() => expect(screen.queryByText(/refused 1 change/)).not.toBeOnTheScreen());
  });
});

describe('the summary for Account', () => {
  const Summary = () => <Text>{useIntegrationSummary()}</Text>;

  it('names the one working service', async () => {
    await renderScreen(await createLinkedHousehold(), Summary);
    expect(await screen.findByText('Google Health')).toBeOnTheScreen();
  });

  it('asks for attention when a switch is on without access', async () => {
    const context = await createLinkedHousehold();
    await context.settings.update({ healthStoreOn: true });
    await renderScreen(context, Summary);
    expect(await screen.findByText('Needs attention')).toBeOnTheScreen();
  });
});

describe('the text of a delete dialog', () => {
  function RemovalText() {
    return <Text>{useExportRemovalText({ memberId: useSelectedMember().id })}</Text>;
  }

  it('promises the removal from a connected service', async () => {
    await renderScreen(await createLinkedHousehold(), RemovalText);
    expect(await screen.findByText(/Google Health is removed there too/)).toBeOnTheScreen();
  });

  it('says that the values stay in a disconnected service', async () => {
    const context = await createLinkedHousehold();
    context.secureStore.values.clear();
    await renderScreen(context, RemovalText);
    expect(await screen.findByText(/Google Health stays there/)).toBeOnTheScreen();
  });
});
