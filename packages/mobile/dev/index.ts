import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';

import { installPreviewFont } from './preview/font';
import { createPreviewServices } from './preview/services';

installPreviewFont();
registerRootComponent(createApp(createPreviewServices()));
