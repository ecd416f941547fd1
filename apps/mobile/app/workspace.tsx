export { WorkspaceScreen as default } from '../src/features/workspace/WorkspaceScreen'
