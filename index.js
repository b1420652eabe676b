import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { devicePlatform } from '@/platform';

function Root() {
  return <App platform={devicePlatform} />;
}

registerRootComponent(Root);
