import { accountFieldsSchema, parseInput, workspaceNameSchema } from '@keyday/shared'
import { getFirestore } from 'firebase-admin/firestore'
import { provisionAccount } from './provision-account'

export interface NewWorkspace {
  workspaceName: string
  ownerName: string
  ownerEmail: string
}

/** Creates a workspace with its first owner, and returns the owner's code for setting a password. */
export async function createWorkspace({
  workspaceName,
  ownerName,
  ownerEmail,
}: NewWorkspace): Promise<string> {
  const name = parseInput(workspaceNameSchema, workspaceName)
  const owner = parseInput(accountFieldsSchema, {
    name: ownerName,
    email: ownerEmail,
    role: 'owner',
  })
  const firestore = getFirestore()
  const workspaceRef = await firestore.collection('workspaces').add({ name })
  try {
    return await provisionAccount(firestore.collection('users').doc().id, workspaceRef.id, owner)
  } catch (error) {
    await workspaceRef.delete()
    throw error
  }
}
