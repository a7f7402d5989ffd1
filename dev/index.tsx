import '@expo/metro-runtime';
import { App } from '@downlane/mobile/src/App';
import { expoServices } from '@downlane/mobile/src/services/expo';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { browserServices } from './browser';

const services = Platform.OS === 'web' ? browserServices(expoServices) : expoServices;

registerRootComponent(() => <App services={services} />);
