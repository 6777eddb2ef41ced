/** The entry point of release builds. Debug builds load dev/phone/index.js. */
import './services/native/polyfills';

import Config from 'react-native-config';

import { registerApp } from './registerApp';
import { createNativeServices } from './services/native';

// Both native projects refuse to build a release unless API_URL is an https:// URL.
registerApp(createNativeServices(Config.API_URL));
