import "@shopify/flash-list/jestSetup";
import "react-native-gesture-handler/jestSetup";

// The native modules that draw, or that reach outside the app.
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-device", () => ({ modelName: "Test phone" }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock("react-native-vision-camera", () => ({
  Camera: "Camera",
  VisionCamera: { createDeviceFactory: jest.fn() },
  useCameraPermission: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

jest.mock("expo-notifications", () => {
  const system = {
    lastTap: null,
    permission: { granted: false, canAskAgain: true },
    listeners: {},
  };
  const listen = (name) => (listener) => {
    system.listeners[name] = listener;
    return { remove: () => delete system.listeners[name] };
  };
  return {
    system,
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(async () => ({ data: "first-token" })),
    getPermissionsAsync: async () => system.permission,
    requestPermissionsAsync: jest.fn(async () => (system.permission = { granted: true })),
    getLastNotificationResponse: () => system.lastTap,
    clearLastNotificationResponse: () => (system.lastTap = null),
    addNotificationResponseReceivedListener: listen("tap"),
    addNotificationReceivedListener: listen("arrival"),
    addPushTokenListener: listen("token"),
  };
});
