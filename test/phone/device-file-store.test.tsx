import { File, Paths } from 'expo-file-system'
import { createDeviceFileStore } from '../../dev/services/device-file-store'
import { FILE_STORE_CASES } from './support/file-store-contract'

afterEach(() => {
  for (const entry of Paths.document.list()) entry.delete()
})

test.each(FILE_STORE_CASES)('%s', (_name, runCase) =>
  runCase({
    store: createDeviceFileStore(),
    readUrl: (url) => new File(url).bytes(),
    listFiles: () => Paths.document.list(),
  }),
)
