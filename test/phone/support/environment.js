import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js'

/** Adds the global `setTimeZone`, because a test's `process.env` is a copy that `Date` ignores. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone
    }
  }
}
