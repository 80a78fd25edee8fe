/* global jest, beforeEach */
jest.mock(
  "@react-native-async-storage/async-storage",
  () => require("./deviceStorage").asyncStorage,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
// jest-expo's mock of the native module lacks the Android function.
jest.mock("expo-haptics");
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  require("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);

beforeEach(() => require("./appData").resetDevice());
