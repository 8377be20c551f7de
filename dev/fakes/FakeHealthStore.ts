import { createStore } from 'zustand/vanilla';

import type { SampleType } from '@/domain/exports/exportSamples';
import { APPLE_HEALTH } from '@/platform/health/appleHealth';
import {
  type HealthAccess,
  type HealthRecord,
  type HealthStore,
  READ_PAGE_SIZE,
  READABLE_TYPES,
  type ReadableType,
  type SamplePage,
  type StoredSample,
} from '@/platform/health/healthStore';

import type { StandInOptions } from '../standInOptions';

const STORAGE_KEY = 'fakeHealthStore';

export interface FakeHealthState {
  /** The store that is imitated. */
  product: Pick<
    HealthStore,
    'name' | 'importSource' | 'missingReadingsHint' | 'permissionSteps' | 'sampleTypes'
  >;
  availability: HealthAccess['availability'];
  /** What the user allows in the prompt, or later in the store's settings. */
  permission: 'all' | 'weightOnly' | 'none';
  wasAccessRequested: boolean;
  /** Makes every read, write and delete reject. */
  isFailing: boolean;
  records: HealthRecord[];
  /** What other apps have written. */
  foreignSamples: Record<ReadableType, StoredSample[]>;
}

/** A health store that keeps its state across restarts of the app. */
export class FakeHealthStore implements HealthStore {
  readonly store = createStore<FakeHealthState>(() => ({
    product: APPLE_HEALTH,
    availability: 'available',
    permission: 'all',
    wasAccessRequested: false,
    isFailing: false,
    records: [],
    foreignSamples: { weight: [], bodyFat: [] },
  }));
  wereSettingsOpened = false;
  private readonly loading: Promise<void>;

  constructor(options: StandInOptions) {
    this.loading = this.loadState(options);
  }

  get name(): string {
    return this.store.getState().product.name;
  }

  get importSource(): HealthStore['importSource'] {
    return this.store.getState().product.importSource;
  }

  get permissionSteps(): string {
    return this.store.getState().product.permissionSteps;
  }

  get missingReadingsHint(): string {
    return this.store.getState().product.missingReadingsHint;
  }

  get sampleTypes(): readonly SampleType[] {
    return this.store.getState().product.sampleTypes;
  }

  get records(): HealthRecord[] {
    return this.store.getState().records;
  }

  async getAccess(): Promise<HealthAccess> {
    await this.loading;
    const { availability, permission, wasAccessRequested } = this.store.getState();
    if (availability !== 'available' || !wasAccessRequested || permission === 'none') {
      return { availability, permittedTypes: [] };
    }
    return {
      availability,
      permittedTypes: permission === 'all' ? [...this.sampleTypes] : ['weight'],
    };
  }

  async requestAccess(): Promise<void> {
    await this.loading;
    this.store.setState({ wasAccessRequested: true });
  }

  async writeRecords(records: HealthRecord[]): Promise<void> {
    for (const { type } of records) await this.assertWritable(type);
    const recordsById = new Map(this.records.map((record) => [record.id, record]));
    for (const record of records) {
      if (record.version > (recordsById.get(record.id)?.version ?? 0))
        recordsById.set(record.id, record);
    }
    this.store.setState({ records: [...recordsById.values()] });
  }

  async deleteRecords(type: SampleType, ids: string[]): Promise<void> {
    await this.assertWritable(type);
    this.store.setState({ records: this.records.filter(({ id }) => !ids.includes(id)) });
  }

  async requestReadAccess(): Promise<ReadableType[]> {
    await this.loading;
    return READABLE_TYPES.filter(
      (type) => this.name === APPLE_HEALTH.name || this.isReadable(type),
    );
  }

  async readSamples(type: ReadableType, cursor: string | null): Promise<SamplePage> {
    const { foreignSamples, isFailing } = this.store.getState();
    if (isFailing) throw new Error('Simulated health store failure');
    const samples = this.isReadable(type) ? foreignSamples[type] : [];
    const startIndex = Number(cursor ?? 0);
    const endIndex = startIndex + READ_PAGE_SIZE;
    return {
      samples: samples.slice(startIndex, endIndex),
      nextCursor: endIndex < samples.length ? String(endIndex) : null,
    };
  }

  async openSettings(): Promise<void> {
    this.wereSettingsOpened = true;
  }

  private isReadable(type: ReadableType): boolean {
    const { permission } = this.store.getState();
    return permission === 'all' || (permission === 'weightOnly' && type === 'weight');
  }

  private async assertWritable(type: SampleType): Promise<void> {
    const { permittedTypes } = await this.getAccess();
    if (!permittedTypes.includes(type)) throw new Error(`No write permission for type=${type}`);
    if (this.store.getState().isFailing) throw new Error('Simulated health store failure');
  }

  private async loadState({ storage }: StandInOptions): Promise<void> {
    this.store.setState(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'));
    this.store.subscribe((state) => void storage.setItem(STORAGE_KEY, JSON.stringify(state)));
  }
}
