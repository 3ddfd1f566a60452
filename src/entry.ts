// Unistyles must be configured before any module creates a stylesheet.
import '@/theme/unistyles';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';

import { App } from '@/App';
import { createExpoAdapters } from '@/platform/expo';

const adapters = createExpoAdapters();

function Root(): ReactElement {
  return createElement(App, { adapters });
}

// App hides the splash screen when startup has finished.
SplashScreen.preventAutoHideAsync().catch(adapters.system.logError);
registerRootComponent(Root);
