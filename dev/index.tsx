import { registerRootComponent } from 'expo';
import { App } from '@/App';

function DevApp() {
  return <App />;
}

registerRootComponent(DevApp);
