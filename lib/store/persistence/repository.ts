import type { Session } from '@/lib/domain/session';
import { type CollectionName, EMPTY_USER_DATA, type UserData } from '@/lib/domain/user-data';

import { COLLECTION_NAMES, Generation, type LoadResult, type StorageIssue } from './generation';
import { findCommittedGenerations, findUnusedGeneration, getCommitMarkerKey } from './storage-keys';
import type { StorageServices } from './stored-value';

/** The in-memory side. Each callback runs before the next queued operation starts. */
export interface RepositoryClient {
  getData(): UserData;
  onLoad(result: LoadResult): void;
  onArchivesLoad(sessions: Session[], issues: StorageIssue[]): void;
  onReplace(data: UserData): void;
  onWriteSettled(hasError: boolean): void;
}

/** Serialises every storage operation through one queue. */
export class Repository {
  private queue: Promise<unknown> = Promise.resolve();
  private generation: Generation | undefined;
  private readonly unsavedNames = new Set<CollectionName>();

  constructor(
    private readonly services: StorageServices,
    private readonly client: RepositoryClient,
  ) {}

  /** Rejects only when the keys cannot be listed; a fault in one key is reported as an issue. */
  load(): Promise<void> {
    return this.enqueue(async () => {
      const keys = await this.services.storage.getAllKeys();
      const index = findCommittedGenerations(keys).at(-1) ?? findUnusedGeneration(keys);
      this.generation = new Generation(this.services, index, keys);
      const result = await this.generation.load();
      this.client.onLoad(result);
      void this.save(result.namesToRewrite);
    });
  }

  loadArchives(): Promise<void> {
    return this.enqueue(async () => {
      const { sessions, faults } = await this.getGeneration().sessionArchive.load();
      const issues = faults.map((fault): StorageIssue => ({ collection: 'sessions', fault }));
      this.client.onArchivesLoad(sessions, issues);
      await this.removeObsoleteKeys();
    });
  }

  /** Writes `names` and every collection whose earlier write failed. Never rejects. */
  save(names: readonly CollectionName[] = []): Promise<void> {
    names.forEach((name) => this.unsavedNames.add(name));
    return this.enqueue(async () => {
      const pendingNames = [...this.unsavedNames];
      if (pendingNames.length === 0) return;
      this.unsavedNames.clear();
      // One snapshot serves the whole batch, so the write order also holds between collections.
      const data = this.client.getData();
      try {
        await this.getGeneration().commit();
        await this.getGeneration().write(pendingNames, data);
        this.client.onWriteSettled(false);
      } catch {
        pendingNames.forEach((name) => this.unsavedNames.add(name));
        this.client.onWriteSettled(true);
      }
    });
  }

  /** Atomic: after a rejection or an interruption the previous data is intact. */
  replaceAll(data: UserData): Promise<void> {
    return this.enqueue(async () => {
      const keys = await this.services.storage.getAllKeys();
      const generation = new Generation(this.services, findUnusedGeneration(keys), keys);
      try {
        await generation.write(COLLECTION_NAMES, data);
        await generation.commit();
        this.switchGeneration(generation, data);
      } finally {
        await this.removeObsoleteKeys();
      }
    });
  }

  /** Atomic, and needs no free space. */
  deleteAll(): Promise<void> {
    return this.enqueue(async () => {
      const keys = await this.services.storage.getAllKeys();
      // Oldest first: removing the newest marker before the others would make an older generation current.
      for (const index of findCommittedGenerations(keys)) {
        await this.services.storage.removeItem(getCommitMarkerKey(index));
      }
      const generation = new Generation(this.services, findUnusedGeneration(keys), keys);
      this.switchGeneration(generation, EMPTY_USER_DATA);
      await this.removeObsoleteKeys();
    });
  }

  private switchGeneration(generation: Generation, data: UserData): void {
    this.generation = generation;
    this.unsavedNames.clear();
    this.client.onReplace(data);
  }

  private async removeObsoleteKeys(): Promise<void> {
    // Obsolete keys are never read, and each launch tries the removal again.
    await this.getGeneration()
      .removeOtherGenerations()
      .catch(() => undefined);
  }

  private getGeneration(): Generation {
    if (!this.generation) throw new Error('Repository.load must succeed before other operations');
    return this.generation;
  }

  private enqueue(operation: () => Promise<void>): Promise<void> {
    const result = this.queue.then(operation);
    this.queue = result.catch(() => undefined);
    return result;
  }
}
