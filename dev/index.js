import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '@/App';
import { devicePlatform } from '@/platform';
import { createBrowserPlatform } from './browser/createBrowserPlatform';
import { withSampleData } from './sampleData/withSampleData';

const sampleDataName = process.env.EXPO_PUBLIC_SAMPLE_DATA;

const platform =
  Platform.OS === 'web'
    ? createBrowserPlatform(sampleDataName)
    : withSampleData(devicePlatform, { sampleDataName });

function Root() {
  return <App platform={platform} />;
}

registerRootComponent(Root);
