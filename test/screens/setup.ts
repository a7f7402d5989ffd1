import 'expo-router/testing-library';
import { configure } from '@testing-library/react-native';

// The router's test library mocks Reanimated, without which sheets and the drag list never settle.
jest.dontMock('react-native-reanimated');

// Its source, which is what Metro bundles for a phone. The CommonJS build drags all of React Native into its worklets.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

// The native halves that cannot run under Jest.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

configure({ asyncUtilTimeout: 5000 });
