// Mocks the native modules that src/lib imports, other than storage.
jest.mock("react-native", () => ({ AppState: { addEventListener() {} }, Platform: { OS: "ios" } }));
jest.mock("expo-device", () => ({ modelName: "Test phone" }));
jest.mock("expo-print", () => ({}));
jest.mock("expo-sharing", () => ({}));
jest.mock("expo-file-system", () => ({ Directory: class {}, Paths: {} }));
jest.mock("expo-notifications", () => ({ dismissAllNotificationsAsync: async () => {} }));
