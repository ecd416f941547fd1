// The native modules of community libraries. The libraries' JavaScript runs unchanged.
export const NATIVE_MODULES = {
  RNCNetInfo: {
    configure() {},
    addListener() {},
    removeListeners() {},
    // iOS omits `isInternetReachable`, which makes the library probe a URL by default.
    getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }),
  },
  RNCDatePicker: { open: jest.fn(), dismiss: jest.fn() },
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
}
