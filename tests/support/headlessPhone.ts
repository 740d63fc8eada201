// The native modules that src/lib loads and that tests without screens never use.
jest.mock("react-native", () => ({ AppState: { addEventListener() {} } }));
jest.mock("expo-print", () => ({}));
jest.mock("expo-sharing", () => ({}));
jest.mock("expo-file-system", () => ({ Directory: class {}, Paths: {} }));
jest.mock("expo-notifications", () => ({ dismissAllNotificationsAsync: async () => {} }));
