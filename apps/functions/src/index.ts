import { initializeApp } from 'firebase-admin/app'
import { onSchedule } from 'firebase-functions/scheduler'
import { runScheduledJobs } from './scheduled-jobs'

initializeApp()

export const scheduledJobs = onSchedule(
  { schedule: '*/15 * * * *', timeoutSeconds: 540, memory: '512MiB' },
  () => runScheduledJobs(Date.now()),
)

export { deleteClosing } from './closings/delete-closing'
export { setClosingStatus, updateClosing } from './closings/update-closing'
export { updateTeam } from './closings/update-team'
export { confirmFunding, setDateMet } from './dates/mark-dates'
export { moveDates } from './dates/move-dates'
export { attachFile } from './documents/attach-file'
export { discardUnattachedFile } from './documents/discarded-files'
export { deleteDocument, updateDocument } from './documents/edit-document'
export { approveDocument, removeFile } from './documents/review-document'
export { approveDraft, discardDraft } from './drafts/resolve-draft'
export { updateDraft } from './drafts/update-draft'
export { deleteParty, updateParty } from './parties/edit-party'
export { applyChecklist } from './tasks/apply-checklist'
export { deleteTask, updateTask } from './tasks/edit-task'
export { addNote } from './threads/add-note'
export { assistantReply } from './threads/assistant-reply'
export { expireRun } from './threads/model-run'
export { createAccount, renameWorkspace, updateAccount } from './workspace/manage-workspace'
