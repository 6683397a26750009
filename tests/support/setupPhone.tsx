import 'expo-router/testing-library';

// FlashList measures native views, which do not exist here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 1400 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 62 }),
  };
});

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// Reanimated's own mock omits this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;

// A warning from React or a library fails the test that caused it.
let consoleSpies;

beforeEach(() => {
  consoleSpies = ['error', 'warn'].map((method) =>
    jest.spyOn(console, method).mockImplementation(),
  );
});

afterEach(() => {
  const calls = consoleSpies.flatMap((spy) => spy.mock.calls);
  consoleSpies.forEach((spy) => spy.mockRestore());
  expect(calls).toEqual([]);
});
