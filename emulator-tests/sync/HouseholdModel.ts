/** What the users of both phones did, and therefore what sync must leave behind. */
export class HouseholdModel {
  private readonly memberIdByReadingId = new Map<string, string>();
  private readonly memberIds = new Set<string>();
  private readonly deletedIds = new Set<string>();
  private readonly overwrittenValues = new Set<string>();
  private valueCount = 0;

  /** Returns a new number on each call. It is a valid weight in kg. */
  createUniqueValue(): number {
    return 100 + ++this.valueCount;
  }

  recordMember(memberId: string): void {
    this.memberIds.add(memberId);
  }

  recordReading({ id, memberId }: { id: string; memberId: string }): void {
    this.memberIdByReadingId.set(id, memberId);
  }

  recordDeletion(id: string): void {
    this.deletedIds.add(id);
  }

  /** Records that a user saw `value` in the member or reading `id` and replaced it. */
  recordOverwrite(id: string, value: string | number): void {
    this.overwrittenValues.add(`${id}=${value}`);
  }

  /** Either of two concurrent edits may win, but a value that a user replaced must never return. */
  isOverwritten(id: string, value: string | number): boolean {
    return this.overwrittenValues.has(`${id}=${value}`);
  }

  listExpectedMemberIds(): string[] {
    return [...this.memberIds].filter((id) => !this.deletedIds.has(id)).sort();
  }

  listExpectedReadingIds(): string[] {
    return [...this.memberIdByReadingId]
      .filter(([id, memberId]) => !this.deletedIds.has(id) && !this.deletedIds.has(memberId))
      .map(([id]) => id)
      .sort();
  }
}
