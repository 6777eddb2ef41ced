/** The entry point of debug builds. */
import '../../services/native/polyfills';

import { registerApp } from '../../registerApp';
import { createDevServices } from './services';

registerApp(createDevServices());
