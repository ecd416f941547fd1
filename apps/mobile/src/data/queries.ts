// Every query that the app runs.
import {
  type CalendarDate,
  type ChildRecords,
  type Closing,
  type ClosingDocument,
  type ClosingStatus,
  type DiscardedFile,
  getWindowEnd,
  type HistoryEntry,
  type Message,
  type Party,
  type PartyRole,
  type SavedChecklist,
  type Task,
  type Thread,
  type ThreadRead,
  type User,
  type Workspace,
} from '@keyday/shared'
import type { QueryFilter, QuerySpec } from './query-spec'

/** The rules allow a query across closings only if it filters on each field that they compare. */
function addAccessFilters(
  { id, workspaceId, role }: User,
  ...filters: QueryFilter[]
): QueryFilter[] {
  const workspaceFilter: QueryFilter = ['workspaceId', '==', workspaceId]
  return role === 'owner'
    ? [workspaceFilter, ...filters]
    : [['memberIds', 'array-contains', id], workspaceFilter, ...filters]
}

export function queryActiveClosings(user: User): QuerySpec<Closing> {
  return {
    scope: 'collection',
    path: 'closings',
    filters: addAccessFilters(user, ['status', '==', 'active']),
  }
}

export function queryDueTasks(user: User, today: CalendarDate): QuerySpec<Task> {
  const filters = addAccessFilters(
    user,
    ['closingActive', '==', true],
    ['done', '==', false],
    ['dueDate', '<=', getWindowEnd(today)],
  )
  return { scope: 'group', path: 'tasks', filters }
}

export function queryRequestedDocuments(user: User): QuerySpec<ClosingDocument> {
  return {
    scope: 'group',
    path: 'documents',
    filters: addAccessFilters(user, ['closingActive', '==', true], ['status', '==', 'requested']),
  }
}

export function queryThreadsWithDrafts(user: User): QuerySpec<Thread> {
  return {
    scope: 'group',
    path: 'threads',
    filters: addAccessFilters(user, ['closingActive', '==', true], ['hasPendingDraft', '==', true]),
  }
}

export function queryUnreadThreads(user: User): QuerySpec<ThreadRead> {
  return {
    scope: 'group',
    path: 'threadReads',
    filters: addAccessFilters(user, ['userId', '==', user.id], ['unreadCount', '>', 0]),
  }
}

export function queryInactiveClosings(user: User, status: ClosingStatus): QuerySpec<Closing> {
  return {
    scope: 'collection',
    path: 'closings',
    filters: addAccessFilters(user, ['status', '==', status]),
    descendingBy: 'updatedAt',
  }
}

export function queryAllThreads(user: User): QuerySpec<Thread> {
  return {
    scope: 'group',
    path: 'threads',
    filters: addAccessFilters(user),
    descendingBy: 'lastMessageAt',
  }
}

export function queryRecentParties(user: User, role: PartyRole): QuerySpec<Party> {
  return {
    scope: 'group',
    path: 'parties',
    filters: addAccessFilters(user, ['role', '==', role]),
    descendingBy: 'createdAt',
    limit: 100,
  }
}

export function queryClosing(closingId: string): QuerySpec<Closing> {
  return { scope: 'document', path: `closings/${closingId}` }
}

export function queryChildren<Name extends 'parties' | 'tasks' | 'documents' | 'threads'>(
  closingId: string,
  collection: Name,
): QuerySpec<ChildRecords[Name]> {
  return { scope: 'collection', path: `closings/${closingId}/${collection}` }
}

export function queryMessage(closingId: string, messageId: string): QuerySpec<Message> {
  return { scope: 'document', path: `closings/${closingId}/messages/${messageId}` }
}

export function queryMessages(closingId: string, threadId: string): QuerySpec<Message> {
  return {
    scope: 'collection',
    path: `closings/${closingId}/messages`,
    filters: [['threadId', '==', threadId]],
    descendingBy: 'createdAt',
  }
}

export function queryHistory(closingId: string): QuerySpec<HistoryEntry> {
  return { scope: 'collection', path: `closings/${closingId}/history`, descendingBy: 'createdAt' }
}

export function querySubjectHistory(closingId: string, subjectId: string): QuerySpec<HistoryEntry> {
  return {
    scope: 'collection',
    path: `closings/${closingId}/history`,
    filters: [['subjectId', '==', subjectId]],
  }
}

export function queryWorkspace({ workspaceId }: User): QuerySpec<Workspace> {
  return { scope: 'document', path: `workspaces/${workspaceId}` }
}

export function queryWorkspaceUsers({ workspaceId }: User): QuerySpec<User> {
  return { scope: 'collection', path: 'users', filters: [['workspaceId', '==', workspaceId]] }
}

export function querySavedChecklists({ workspaceId }: User): QuerySpec<SavedChecklist> {
  return { scope: 'collection', path: `workspaces/${workspaceId}/checklists` }
}

export function queryDiscardedFiles({ id }: User): QuerySpec<DiscardedFile> {
  return { scope: 'collection', path: `users/${id}/discardedFiles` }
}
