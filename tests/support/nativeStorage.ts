// Stands in for the native modules that store things. `device` outlives `jest.resetModules()`,
// as a phone's storage outlives the app.

globalThis.newDevice = () => {
  globalThis.device = {
    keychain: new Map(),
    keychainBroken: false,
    flags: new Map(),
    database: null,
    connected: true,
    networkListeners: [],
  };
};
globalThis.newDevice();

jest.mock("expo-sqlite", () => ({
  deleteDatabaseAsync: async () => {
    globalThis.device.database = null;
  },
  openDatabaseAsync: async () => {
    const db = (globalThis.device.database ??= new (process.getBuiltinModule(
      "node:sqlite",
    ).DatabaseSync)(":memory:"));
    const statement =
      (method) =>
      async (sql, ...values) =>
        db.prepare(sql)[method](...values.flat());
    return {
      execAsync: async (sql) => db.exec(sql),
      runAsync: statement("run"),
      getAllAsync: async (...args) =>
        Array.from(await statement("all")(...args), (row) => ({ ...row })),
      getFirstAsync: (...args) =>
        statement("get")(...args).then((row) => (row ? { ...row } : null)),
      closeAsync: async () => {},
      withTransactionAsync: async (work) => {
        db.exec("begin");
        try {
          await work();
          db.exec("commit");
        } catch (error) {
          db.exec("rollback");
          throw error;
        }
      },
    };
  },
}));

jest.mock("expo-secure-store", () => {
  const keychain = (key) => {
    if (globalThis.device.keychainBroken || !/^[\w.-]+$/.test(key))
      throw new Error("The keychain refused");
    return globalThis.device.keychain;
  };
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
    getItemAsync: async (key) => keychain(key).get(key) ?? null,
    deleteItemAsync: async (key) => void keychain(key).delete(key),
    setItemAsync: jest.fn(async (key, value) => {
      if (Buffer.byteLength(value) > 2048) throw new Error("The value is too large");
      keychain(key).set(key, value);
    }),
  };
});

jest.mock("@react-native-async-storage/async-storage", () => ({
  multiGet: async (keys) => keys.map((key) => [key, globalThis.device.flags.get(key) ?? null]),
  multiSet: async (pairs) =>
    pairs.forEach(([key, value]) => globalThis.device.flags.set(key, value)),
}));

jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: globalThis.device.connected }),
  addNetworkStateListener: (listener) => globalThis.device.networkListeners.push(listener),
}));

jest.mock("expo-crypto", () => ({
  randomUUID: () => process.getBuiltinModule("node:crypto").randomUUID(),
}));

jest.mock("expo-localization", () => {
  const locales = [{ languageTag: "en-US", decimalSeparator: ".", digitGroupingSeparator: "," }];
  return { useLocales: () => locales, getCalendars: () => [{ uses24hourClock: true }] };
});
