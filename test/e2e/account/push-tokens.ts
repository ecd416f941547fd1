import { getUserRef } from '../../../apps/functions/src/database'

export async function countPushTokens(userId: string) {
  return (await getUserRef(userId).collection('pushTokens').get()).size
}
