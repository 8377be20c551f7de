export interface HealthStore {
  /** "Apple Health" or "Health Connect". */
  name: string;
}
