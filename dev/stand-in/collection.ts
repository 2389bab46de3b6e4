import { randomUUID } from 'node:crypto';

import { ProblemError } from './problem';

export type Stored<Fields> = Fields & { id: string; createdAt: string };

/** An in-memory table. It returns its own records, so assigning to one updates it. */
export class Collection<Fields extends object> {
  private readonly records = new Map<string, Stored<Fields>>();

  insert(fields: Fields): Stored<Fields> {
    const record = { ...fields, id: randomUUID(), createdAt: new Date().toISOString() };
    this.records.set(record.id, record);
    return record;
  }

  findById(id: string | null | undefined): Stored<Fields> | undefined {
    return id ? this.records.get(id) : undefined;
  }

  getById(id: string): Stored<Fields> {
    const record = this.findById(id);
    if (!record) throw new ProblemError(404, 'not_found', `record ${id} not found`);
    return record;
  }

  /** The records whose fields equal all of `criteria`, newest first. */
  findAll(criteria: Partial<Stored<Fields>> = {}): Stored<Fields>[] {
    const entries = Object.entries(criteria) as [keyof Fields, unknown][];
    return [...this.records.values()]
      .filter((record) => entries.every(([name, value]) => record[name] === value))
      .reverse()
      .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  }

  findOne(criteria: Partial<Stored<Fields>>): Stored<Fields> | undefined {
    return this.findAll(criteria)[0];
  }

  deleteAll(criteria: Partial<Stored<Fields>> = {}): void {
    this.findAll(criteria).forEach(({ id }) => this.records.delete(id));
  }
}
