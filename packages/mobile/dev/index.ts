import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';

import { installPreviewFont } from './preview/font';
import { createPreviewServices } from './preview/services';
import { installTextInputPolyfill } from './preview/textInputState';

installPreviewFont();
installTextInputPolyfill();
registerRootComponent(createApp(createPreviewServices()));
