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
    queryQuantitySamplesWithAnchor: jest.fn(),
    deleteObjects: jest.fn(async () => 1),
  };
  const openUrl = jest.fn();
  return { library, openUrl, store: createAppleHealth(library, { openUrl }, 'app.barefoot.scale') };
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

describe('writeRecords', () => {
  it.each([
    ['weight', 71.4, 'HKQuantityTypeIdentifierBodyMass', 'kg', 71.4],
    ['bmi', 22.5, 'HKQuantityTypeIdentifierBodyMassIndex', 'count', 22.5],
    ['bodyFat', 21.5, 'HKQuantityTypeIdentifierBodyFatPercentage', '%', 0.215],
    ['leanMass', 56.05, 'HKQuantityTypeIdentifierLeanBodyMass', 'kg', 56.05],
  ])('saves %s of %d as %s in %s', async (type, value, identifier, unit, quantity) => {
    const { library, store } = createAdapter();
    await store.writeRecords([{ ...RECORD, type, value }]);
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
    await store.writeRecords([{ ...RECORD, source: 'manual' }]);
    expect(library.saveQuantitySample.mock.lastCall.at(-1).HKWasUserEntered).toBe(true);
  });

  it('rejects when HealthKit returns no sample', async () => {
    const { library, store } = createAdapter();
    library.saveQuantitySample.mockResolvedValue(undefined);
    await expect(store.writeRecords([RECORD])).rejects.toThrow('did not save');
  });

  it('rejects BMR', async () => {
    const { store } = createAdapter();
    await expect(store.writeRecords([{ ...RECORD, type: 'bmr' }])).rejects.toThrow('type=bmr');
  });
});

describe('deleteRecords', () => {
  it('filters by the sync identifier', async () => {
    const { library, store } = createAdapter();
    await store.deleteRecords('weight', [RECORD.id]);
    expect(library.deleteObjects).toHaveBeenCalledWith('HKQuantityTypeIdentifierBodyMass', {
      metadata: { withMetadataKey: 'HKMetadataKeySyncIdentifier', value: RECORD.id },
    });
  });

  it('sends no filter without a value', async () => {
    const { library, store } = createAdapter();
    await expect(store.deleteRecords('weight', [undefined])).rejects.toThrow('requires an id');
    expect(library.deleteObjects).not.toHaveBeenCalled();
  });

  it('resolves on the no-data error', async () => {
    const { library, store } = createAdapter();
    library.deleteObjects.mockRejectedValue(
      new Error('Domain=com.apple.healthkit Code=11 "No data"'),
    );
    await expect(store.deleteRecords('weight', [RECORD.id])).resolves.toBeUndefined();
  });

  it('rejects on any other error', async () => {
    const { library, store } = createAdapter();
    library.deleteObjects.mockRejectedValue(
      new Error('Domain=com.apple.healthkit Code=6 "Locked"'),
    );
    await expect(store.deleteRecords('weight', [RECORD.id])).rejects.toThrow('Code=6');
  });
});

describe('reading', () => {
  const createSample = (quantity, bundleIdentifier = 'com.example.scale') => ({
    quantity,
    startDate: DATE,
    sourceRevision: { source: { bundleIdentifier } },
  });

  function readPage(type, page) {
    const { library, store } = createAdapter();
    library.queryQuantitySamplesWithAnchor.mockResolvedValue({
      samples: [],
      deletedSamples: [],
      newAnchor: 'next',
      ...page,
    });
    return store.readSamples(type, null);
  }

  it('requests permission to read two types and to write none', async () => {
    const { library, store } = createAdapter();
    await store.requestReadAccess();
    expect(library.requestAuthorization).toHaveBeenCalledWith({
      toRead: ['HKQuantityTypeIdentifierBodyMass', 'HKQuantityTypeIdentifierBodyFatPercentage'],
    });
  });

  it('continues from the anchor of the previous page, in kilograms', async () => {
    const { library, store } = createAdapter();
    library.queryQuantitySamplesWithAnchor.mockResolvedValue({ samples: [], deletedSamples: [] });
    await store.readSamples('weight', 'next');
    expect(library.queryQuantitySamplesWithAnchor).toHaveBeenCalledWith(
      'HKQuantityTypeIdentifierBodyMass',
      { anchor: 'next', limit: 1000, unit: 'kg' },
    );
  });

  it('converts the body-fat fraction to a percentage', async () => {
    const { samples } = await readPage('bodyFat', { samples: [createSample(0.25)] });
    expect(samples).toEqual([{ takenAt: DATE.getTime(), utcOffsetMinutes: -300, value: 25 }]);
  });

  it('leaves out the samples of this app', async () => {
    const { samples } = await readPage('weight', {
      samples: [createSample(70), createSample(71, 'app.barefoot.scale')],
    });
    expect(samples).toMatchObject([{ value: 70 }]);
  });

  it('continues after a page that holds only deletions', async () => {
    expect((await readPage('weight', { deletedSamples: [{}] })).nextCursor).toBe('next');
  });

  it('ends at an empty page', async () => {
    expect((await readPage('weight', {})).nextCursor).toBeNull();
  });
});
