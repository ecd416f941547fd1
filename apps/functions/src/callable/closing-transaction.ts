import {
  type Anchor,
  type ChildCollection,
  type ChildRecords,
  type Closing,
  type ClosingItems,
  encodeFields,
  getAccessFields,
  hasFields,
  type AccessFields,
  type Instant,
  KeydayError,
  NOT_FOUND_MESSAGE,
  type OwnedRecord,
  type User,
} from '@keyday/shared'
import type { CollectionReference, Query, Transaction } from 'firebase-admin/firestore'
import { decodeDocument, decodeDocuments, getClosingRef } from '../database'

/** Typed access to one closing inside a Firestore transaction. All reads must precede all writes. */
export class ClosingTransaction {
  constructor(
    readonly firestoreTransaction: Transaction,
    readonly closing: Closing,
    readonly caller: User,
    readonly now: Instant,
  ) {}

  getCollection(collection: ChildCollection): CollectionReference {
    return getClosingRef(this.closing.id).collection(collection)
  }

  async findChild<Name extends ChildCollection>(
    collection: Name,
    id: string,
  ): Promise<ChildRecords[Name] | null> {
    return decodeDocument(
      await this.firestoreTransaction.get(this.getCollection(collection).doc(id)),
    )
  }

  async requireChild<Name extends ChildCollection>(
    collection: Name,
    id: string,
  ): Promise<ChildRecords[Name]> {
    const record = await this.findChild(collection, id)
    if (!record) throw new KeydayError('not-found', NOT_FOUND_MESSAGE)
    return record
  }

  /** Returns the records whose fields equal those of `filter`. */
  async listChildren<Name extends ChildCollection>(
    collection: Name,
    filter: Partial<ChildRecords[Name]> = {},
  ): Promise<ChildRecords[Name][]> {
    let query: Query = this.getCollection(collection)
    for (const [field, value] of Object.entries(filter)) query = query.where(field, '==', value)
    return decodeDocuments(await this.firestoreTransaction.get(query))
  }

  /** Returns the records that exist among `ids`. */
  async findChildren<Name extends ChildCollection>(
    collection: Name,
    ids: string[],
  ): Promise<ChildRecords[Name][]> {
    if (ids.length === 0) return []
    const refs = [...new Set(ids)].map((id) => this.getCollection(collection).doc(id))
    const snapshots = await this.firestoreTransaction.getAll(...refs)
    return snapshots.flatMap((snapshot) => decodeDocument<ChildRecords[Name]>(snapshot) ?? [])
  }

  async loadItems(filter: Partial<Anchor> = {}): Promise<ClosingItems> {
    const [tasks, documents] = await Promise.all([
      this.listChildren('tasks', filter),
      this.listChildren('documents', filter),
    ])
    return { closing: this.closing, tasks, documents }
  }

  /** Returns the ownership and access fields of a record that the caller creates now. */
  getNewRecordFields(id: string): OwnedRecord & AccessFields {
    return { id, ownerId: this.caller.id, createdAt: this.now, ...getAccessFields(this.closing) }
  }

  setChild<Name extends ChildCollection>(
    collection: Name,
    { id, ...fields }: ChildRecords[Name],
  ): void {
    this.firestoreTransaction.set(this.getCollection(collection).doc(id), encodeFields(fields))
  }

  updateChild<Name extends ChildCollection>(
    collection: Name,
    id: string,
    changes: Partial<ChildRecords[Name]>,
  ): void {
    if (!hasFields(changes)) return
    this.firestoreTransaction.update(this.getCollection(collection).doc(id), encodeFields(changes))
  }

  deleteChild(collection: ChildCollection, id: string): void {
    this.firestoreTransaction.delete(this.getCollection(collection).doc(id))
  }

  updateClosing(changes: Partial<Closing>): void {
    this.firestoreTransaction.update(
      getClosingRef(this.closing.id),
      encodeFields({ ...changes, updatedAt: this.now }),
    )
  }
}
