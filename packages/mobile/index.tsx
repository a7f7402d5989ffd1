import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { expoServices } from './src/services/expo';

registerRootComponent(() => <App services={expoServices} />);
