import { createStore } from 'zustand/vanilla';

import type { SampleType } from '@/domain/exports/exportSamples';
import { APPLE_HEALTH } from '@/platform/health/appleHealth';
import type { HealthAccess, HealthRecord, HealthStore } from '@/platform/health/healthStore';

import type { StandInOptions } from '../standInOptions';

const STORAGE_KEY = 'fakeHealthStore';

export interface FakeHealthState {
  /** The store that is imitated. */
  product: Pick<HealthStore, 'name' | 'permissionSteps' | 'sampleTypes'>;
  availability: HealthAccess['availability'];
  /** What the user allows in the prompt, or later in the store's settings. */
  permission: 'all' | 'weightOnly' | 'none';
  wasAccessRequested: boolean;
  /** Makes every write and delete reject. */
  isFailing: boolean;
  records: HealthRecord[];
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
  }));
  wereSettingsOpened = false;
  private readonly loading: Promise<void>;

  constructor(options: StandInOptions) {
    this.loading = this.loadState(options);
  }

  get name(): string {
    return this.store.getState().product.name;
  }

  get permissionSteps(): string {
    return this.store.getState().product.permissionSteps;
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

  async writeRecord(record: HealthRecord): Promise<void> {
    await this.assertWritable(record.type);
    if (this.records.some(({ id, version }) => id === record.id && version >= record.version))
      return;
    this.store.setState({
      records: [...this.records.filter(({ id }) => id !== record.id), record],
    });
  }

  async deleteRecord(type: SampleType, id: string): Promise<void> {
    await this.assertWritable(type);
    this.store.setState({ records: this.records.filter((record) => record.id !== id) });
  }

  async openSettings(): Promise<void> {
    this.wereSettingsOpened = true;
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
