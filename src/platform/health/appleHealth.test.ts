import { createAppleHealth } from './appleHealth';

const DATE = new Date('2027-01-08T12:12:00Z');
const RECORD = {
  id: 'reading-1.weight',
  version: 2,
  type: 'weight',
  value: 71.4,
  takenAt: DATE.getTime(),
  utcOffsetMinutes: -300,
  source: 'scale',
};

function createAdapter() {
  const library = {
    AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
    isHealthDataAvailable: jest.fn(() => true),
    authorizationStatusFor: jest.fn(() => 2),
    requestAuthorization: jest.fn(async () => true),
    saveQuantitySample: jest.fn(async () => ({ uuid: 'sample' })),
    deleteObjects: jest.fn(async () => 1),
  };
  const openUrl = jest.fn();
  return { library, openUrl, store: createAppleHealth(library, { openUrl }) };
}

describe('access', () => {
  it('requests permission to write four types and to read none', async () => {
    const { library, store } = createAdapter();
    await store.requestAccess();
    expect(library.requestAuthorization).toHaveBeenCalledWith({
      toShare: [
        'HKQuantityTypeIdentifierBodyMass',
        'HKQuantityTypeIdentifierBodyMassIndex',
        'HKQuantityTypeIdentifierBodyFatPercentage',
        'HKQuantityTypeIdentifierLeanBodyMass',
      ],
    });
  });

  it('reports only the authorized types', async () => {
    const { library, store } = createAdapter();
    const statuses = {
      HKQuantityTypeIdentifierBodyMass: 2,
      HKQuantityTypeIdentifierLeanBodyMass: 1,
    };
    library.authorizationStatusFor.mockImplementation((identifier) => statuses[identifier] ?? 0);
    expect(await store.getAccess()).toEqual({
      availability: 'available',
      permittedTypes: ['weight'],
    });
  });

  it('reports a device without HealthKit as unavailable', async () => {
    const { library, store } = createAdapter();
    library.isHealthDataAvailable.mockReturnValue(false);
    expect(await store.getAccess()).toEqual({ availability: 'unavailable', permittedTypes: [] });
  });

  it('opens the Health app for its settings', async () => {
    const { openUrl, store } = createAdapter();
    await store.openSettings();
    expect(openUrl).toHaveBeenCalledWith('x-apple-health://');
  });
});

describe('writeRecord', () => {
  it.each([
    ['weight', 71.4, 'HKQuantityTypeIdentifierBodyMass', 'kg', 71.4],
    ['bmi', 22.5, 'HKQuantityTypeIdentifierBodyMassIndex', 'count', 22.5],
    ['bodyFat', 21.5, 'HKQuantityTypeIdentifierBodyFatPercentage', '%', 0.215],
    ['leanMass', 56.05, 'HKQuantityTypeIdentifierLeanBodyMass', 'kg', 56.05],
  ])('saves %s of %d as %s in %s', async (type, value, identifier, unit, quantity) => {
    const { library, store } = createAdapter();
    await store.writeRecord({ ...RECORD, type, value });
    expect(library.saveQuantitySample).toHaveBeenCalledWith(
      identifier,
      unit,
      quantity,
      DATE,
      DATE,
      {
        HKMetadataKeySyncIdentifier: RECORD.id,
        HKMetadataKeySyncVersion: 2,
        HKWasUserEntered: false,
      },
    );
  });

  it('marks a manual reading as entered by the user', async () => {
    const { library, store } = createAdapter();
    await store.writeRecord({ ...RECORD, source: 'manual' });
    expect(library.saveQuantitySample.mock.lastCall.at(-1).HKWasUserEntered).toBe(true);
  });

  it('rejects when HealthKit returns no sample', async () => {
    const { library, store } = createAdapter();
    library.saveQuantitySample.mockResolvedValue(undefined);
    await expect(store.writeRecord(RECORD)).rejects.toThrow('did not save');
  });

  it('rejects BMR', async () => {
    const { store } = createAdapter();
    await expect(store.writeRecord({ ...RECORD, type: 'bmr' })).rejects.toThrow('type=bmr');
  });
});

describe('deleteRecord', () => {
  it('filters by the sync identifier', async () => {
    const { library, store } = createAdapter();
    await store.deleteRecord('weight', RECORD.id);
    expect(library.deleteObjects).toHaveBeenCalledWith('HKQuantityTypeIdentifierBodyMass', {
      metadata: { withMetadataKey: 'HKMetadataKeySyncIdentifier', value: RECORD.id },
    });
  });

  it('sends no filter without a value', async () => {
    const { library, store } = createAdapter();
    await expect(store.deleteRecord('weight', undefined)).rejects.toThrow('requires an id');
    expect(library.deleteObjects).not.toHaveBeenCalled();
  });

  it('resolves on the no-data error', async () => {
    const { library, store } = createAdapter();
    library.deleteObjects.mockRejectedValue(
      new Error('Domain=com.apple.healthkit Code=11 "No data"'),
    );
    await expect(store.deleteRecord('weight', RECORD.id)).resolves.toBeUndefined();
  });

  it('rejects on any other error', async () => {
    const { library, store } = createAdapter();
    library.deleteObjects.mockRejectedValue(
      new Error('Domain=com.apple.healthkit Code=6 "Locked"'),
    );
    await expect(store.deleteRecord('weight', RECORD.id)).rejects.toThrow('Code=6');
  });
});
