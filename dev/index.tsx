import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { localNotifier } from './localNotifier';

function DevApp() {
  return <App notifier={localNotifier} />;
}

registerRootComponent(DevApp);
