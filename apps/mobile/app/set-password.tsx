export { SetPasswordScreen as default } from '../src/features/sign-in/SetPasswordScreen'
