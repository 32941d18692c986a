import { registerRootComponent } from 'expo';
import { createApp } from './src/create-app';
import { createNativeServices } from './src/native/create-native-services';

registerRootComponent(createApp(createNativeServices()));
