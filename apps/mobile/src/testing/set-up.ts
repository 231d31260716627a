import "react-native-gesture-handler/jestSetup";
import "./doubles/form-data";
import "./doubles/hermes";
import "@/services/language/plural-rules";
import { i18n } from "@lingui/core";
import axios from "axios";
import { setMaxListeners } from "node:events";
import { appState } from "./doubles/app-state";
import { asyncStorage } from "./doubles/async-storage";
import { phoneAudio } from "./doubles/expo-audio";
import { phoneNotifications } from "./doubles/expo-notifications";
import { network } from "./doubles/net-info";
import { keychain } from "./doubles/secure-store";
import { server } from "./stand-in-server";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("./doubles/async-storage"),
);
jest.mock("@react-native-community/netinfo", () => jest.requireActual("./doubles/net-info"));
jest.mock("@/services/language/catalogues", () => jest.requireActual("./doubles/catalogues"));
jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ languageCode: "en" }]) }));
jest.mock("expo-audio", () => jest.requireActual("./doubles/expo-audio"));
jest.mock("expo-notifications", () => jest.requireActual("./doubles/expo-notifications"));
jest.mock("expo-secure-store", () => jest.requireActual("./doubles/secure-store"));
jest.mock("expo-crypto", () => ({
  getRandomBytes: (count: number) =>
    new Uint8Array(jest.requireActual("node:crypto").randomBytes(count)),
}));
jest.mock("socket.io-client", () => jest.requireActual("./stand-in-socket"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Outside a production build, each message carries its English.
i18n.loadAndActivate({ locale: "en", locales: ["en-GB"], messages: {} });
axios.defaults.adapter = server.adapter;
// Node, unlike a phone, warns when a session has more than ten clean-ups.
setMaxListeners(100);

beforeEach(() => {
  for (const double of [
    server,
    asyncStorage,
    keychain,
    network,
    appState,
    phoneAudio,
    phoneNotifications,
  ])
    double.reset();
});
