import { createApp } from '@site-inspection/mobile/src/create-app';
import { createNativeServices } from '@site-inspection/mobile/src/native/create-native-services';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createFakeDevice } from '../stand-ins/fake-device';
import { createFakePurchaseService } from '../stand-ins/fake-purchase-service';

// The dev server runs on the machine that served this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const services = createNativeServices(`http://${hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? 3000}`);

registerRootComponent(
  createApp({ ...services, purchases: createFakePurchaseService(createFakeDevice(), services.clock) }),
);
