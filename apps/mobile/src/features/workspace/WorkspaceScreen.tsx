// Accounts are managed on the web only.
export { NotFoundScreen as WorkspaceScreen } from '../navigation/NotFoundScreen'
