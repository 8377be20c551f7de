import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { loadCanvasKit } from './browser/canvasKit';

// Each side imports libraries that cannot be evaluated on the other.
const DevelopmentApp = lazy(() =>
  Platform.OS === 'web'
    ? loadCanvasKit().then(() => import('./browser/BrowserApp'))
    : import('./phone/PhoneApp'),
);

registerRootComponent(() => createElement(Suspense, null, createElement(DevelopmentApp)));
