import { createHealthConnect } from './healthConnect';

const TIME = '2027-01-08T12:12:00.000Z';
const RECORD = {
  id: 'reading-1.weight',
  version: 2,
  type: 'weight',
  value: 21.5,
  takenAt: Date.parse(TIME),
  utcOffsetMinutes: -300,
  source: 'scale',
};
const MASS = { value: 21.5, unit: 'kilograms' };

function createAdapter({ sdkStatus = 3 } = {}) {
  const library = {
    SdkAvailabilityStatus: { SDK_UNAVAILABLE: 1, SDK_AVAILABLE: 3 },
    DeviceType: { TYPE_SCALE: 3 },
    RecordingMethod: { RECORDING_METHOD_ACTIVELY_RECORDED: 1, RECORDING_METHOD_MANUAL_ENTRY: 3 },
    getSdkStatus: async () => sdkStatus,
    initialize: jest.fn(async () => {
      if (sdkStatus !== 3) throw new Error(`initialize fails with sdkStatus=${sdkStatus}`);
    }),
    getGrantedPermissions: jest.fn(async () => []),
    requestPermission: jest.fn(),
    readRecords: jest.fn(async () => ({ records: [], pageToken: '' })),
    insertRecords: jest.fn(),
    deleteRecordsByUuids: jest.fn(),
    openHealthConnectSettings: jest.fn(),
  };
  const openUrl = jest.fn();
  return {
    library,
    openUrl,
    store: createHealthConnect(library, { openUrl }, 'app.barefoot.scale'),
  };
}

describe('access', () => {
  it.each([
    [1, 'unavailable'],
    [2, 'notInstalled'],
    [3, 'available'],
  ])('reports SDK status %d as %s', async (sdkStatus, availability) => {
    const { store } = createAdapter({ sdkStatus });
    expect(await store.getAccess()).toEqual({ availability, permittedTypes: [] });
  });

  it('counts only write permissions', async () => {
    const { library, store } = createAdapter();
    library.getGrantedPermissions.mockResolvedValue([
      { accessType: 'write', recordType: 'BoneMass' },
      { accessType: 'read', recordType: 'Weight' },
    ]);
    expect((await store.getAccess()).permittedTypes).toEqual(['boneMass']);
  });

  it('requests permission to write six types', async () => {
    const { library, store } = createAdapter();
    await store.requestAccess();
    const types = [
      'Weight',
      'BodyFat',
      'LeanBodyMass',
      'BoneMass',
      'BodyWaterMass',
      'BasalMetabolicRate',
    ];
    expect(library.requestPermission).toHaveBeenCalledWith(
      types.map((recordType) => ({ accessType: 'write', recordType })),
    );
  });

  it('initializes the client before it requests permission', async () => {
    const { library, store } = createAdapter();
    await store.requestAccess();
    expect(library.initialize.mock.invocationCallOrder[0]).toBeLessThan(
      library.requestPermission.mock.invocationCallOrder[0],
    );
  });

  it('requests nothing when Health Connect is not installed', async () => {
    const { library, store } = createAdapter({ sdkStatus: 2 });
    await store.requestAccess();
    expect(library.requestPermission).not.toHaveBeenCalled();
  });

  it('opens the settings of an installed Health Connect', async () => {
    const { library, store } = createAdapter();
    await store.openSettings();
    expect(library.openHealthConnectSettings).toHaveBeenCalledWith();
  });

  it('opens the download page when Health Connect is not installed', async () => {
    const { openUrl, store } = createAdapter({ sdkStatus: 2 });
    await store.openSettings();
    expect(openUrl).toHaveBeenCalledWith(
      expect.stringContaining('com.google.android.apps.healthdata'),
    );
  });
});

describe('writeRecords', () => {
  it.each([
    ['weight', 'Weight', { weight: MASS }],
    ['bodyFat', 'BodyFat', { percentage: 21.5 }],
    ['leanMass', 'LeanBodyMass', { mass: MASS }],
    ['boneMass', 'BoneMass', { mass: MASS }],
    ['waterMass', 'BodyWaterMass', { mass: MASS }],
    [
      'bmr',
      'BasalMetabolicRate',
      { basalMetabolicRate: { value: 21.5, unit: 'kilocaloriesPerDay' } },
    ],
  ])('inserts %s as one %s record', async (type, recordType, fields) => {
    const { library, store } = createAdapter();
    await store.writeRecords([{ ...RECORD, type }]);
    const metadata = {
      clientRecordId: RECORD.id,
      clientRecordVersion: 2,
      recordingMethod: 1,
      device: { type: 3, manufacturer: 'Etekcity', model: 'ESF-551' },
    };
    expect(library.insertRecords).toHaveBeenCalledWith([
      { recordType, time: TIME, metadata, ...fields },
    ]);
  });

  it('marks a manual reading as a manual entry without a device', async () => {
    const { library, store } = createAdapter();
    await store.writeRecords([{ ...RECORD, source: 'manual' }]);
    const [[{ metadata }]] = library.insertRecords.mock.lastCall;
    expect(metadata).toEqual({
      clientRecordId: RECORD.id,
      clientRecordVersion: 2,
      recordingMethod: 3,
    });
  });
});

describe('deleteRecords', () => {
  it('deletes by client record id', async () => {
    const { library, store } = createAdapter();
    await store.deleteRecords('weight', [RECORD.id]);
    expect(library.deleteRecordsByUuids.mock.calls).toEqual([['Weight', [], [RECORD.id]]]);
  });

  it('treats a record as missing after three underlying errors', async () => {
    const { library, store } = createAdapter();
    library.deleteRecordsByUuids.mockRejectedValue({ code: 'UNDERLYING_ERROR' });
    await store.deleteRecords('weight', [RECORD.id]);
    expect(library.deleteRecordsByUuids).toHaveBeenCalledTimes(3);
  });

  it('deletes the rest of a batch in which one record is missing', async () => {
    const { library, store } = createAdapter();
    const storedIds = new Set(['first', 'last']);
    library.deleteRecordsByUuids.mockImplementation(async (_type, _uuids, ids) => {
      if (!ids.every((id) => storedIds.has(id))) throw { code: 'UNDERLYING_ERROR' };
      ids.forEach((id) => storedIds.delete(id));
    });
    await store.deleteRecords('weight', ['first', 'missing', 'last']);
    expect([...storedIds]).toEqual([]);
  });

  it('rejects on any other error', async () => {
    const { library, store } = createAdapter();
    const error = { code: 'PERMISSION_ERROR' };
    library.deleteRecordsByUuids.mockRejectedValue(error);
    await expect(store.deleteRecords('weight', [RECORD.id])).rejects.toBe(error);
  });
});

describe('reading', () => {
  const WEIGHT = {
    time: TIME,
    weight: { inKilograms: 70 },
    metadata: { dataOrigin: 'com.example.scale' },
  };

  async function readRecords(type, records) {
    const { library, store } = createAdapter();
    library.readRecords.mockResolvedValue({ records });
    return (await store.readSamples(type, null)).samples;
  }

  it('requests permission to read weight, body fat and the history', async () => {
    const { library, store } = createAdapter();
    await store.requestReadAccess();
    expect(library.requestPermission).toHaveBeenCalledWith(
      ['Weight', 'BodyFat', 'ReadHealthDataHistory'].map((recordType) => ({
        accessType: 'read',
        recordType,
      })),
    );
  });

  it('counts only read permissions', async () => {
    const { library, store } = createAdapter();
    library.getGrantedPermissions.mockResolvedValue([
      { accessType: 'read', recordType: 'Weight' },
      { accessType: 'write', recordType: 'BodyFat' },
    ]);
    expect(await store.requestReadAccess()).toEqual(['weight']);
  });

  it('continues from the token of the previous page', async () => {
    const { library, store } = createAdapter();
    library.readRecords.mockImplementation(async (_type, { pageToken }) => ({
      records: [],
      pageToken: `after ${pageToken}`,
    }));
    expect((await store.readSamples('weight', 'first')).nextCursor).toBe('after first');
  });

  it('ends at an empty token', async () => {
    expect((await createAdapter().store.readSamples('weight', null)).nextCursor).toBeNull();
  });

  it('keeps the UTC offset of a record', async () => {
    const samples = await readRecords('weight', [
      { ...WEIGHT, zoneOffset: { totalSeconds: 3600 } },
    ]);
    expect(samples).toEqual([{ takenAt: Date.parse(TIME), utcOffsetMinutes: 60, value: 70 }]);
  });

  it('reads body fat as a percentage', async () => {
    expect(await readRecords('bodyFat', [{ time: TIME, percentage: 21.5 }])).toMatchObject([
      { value: 21.5 },
    ]);
  });

  it('leaves out the records of this app', async () => {
    expect(
      await readRecords('weight', [{ ...WEIGHT, metadata: { dataOrigin: 'app.barefoot.scale' } }]),
    ).toEqual([]);
  });
});
