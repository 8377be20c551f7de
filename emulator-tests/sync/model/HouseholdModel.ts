type Fields = Record<string, unknown>;

interface Edit {
  id: string;
  fields: Fields;
  editTime: number;
}

/** What the users of both phones did, and therefore the state that sync must reach. */
export class HouseholdModel {
  private readonly memberIds = new Set<string>();
  private readonly memberIdByReadingId = new Map<string, string>();
  private readonly deletedIds = new Set<string>();
  private readonly edits: Edit[] = [];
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

  recordEdit(id: string, fields: Fields, editTime: number): void {
    this.edits.push({ id, fields, editTime });
  }

  recordDeletion(id: string): void {
    this.deletedIds.add(id);
  }

  listExpectedMembers(): Fields[] {
    const ids = [...this.memberIds].filter((id) => !this.deletedIds.has(id));
    return ids.sort().map((id) => this.getLatestFields(id));
  }

  listExpectedReadings(memberId: string): Fields[] {
    const ids = [...this.memberIdByReadingId.keys()].filter(
      (id) => this.memberIdByReadingId.get(id) === memberId && !this.deletedIds.has(id),
    );
    return ids.sort().map((id) => this.getLatestFields(id));
  }

  /** Each field has the value of its latest edit, whichever phone made it. */
  private getLatestFields(id: string): Fields {
    const edits = this.edits
      .filter((edit) => edit.id === id)
      .sort((a, b) => a.editTime - b.editTime);
    return Object.assign({ id }, ...edits.map(({ fields }) => fields));
  }
}
