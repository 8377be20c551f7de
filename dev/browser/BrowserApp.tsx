import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Dimensions, useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '@/App';
import { createSession } from '@/services/auth/session';

import { createBrowserPlatform } from './browserPlatform';
import { createPreviewApi } from './previewApi';
import { ControlPanel } from '../panel/ControlPanel';
import { DeviceControls } from '../panel/DeviceControls';
import { FileControls } from '../panel/FileControls';
import { IntegrationControls } from '../panel/IntegrationControls';
import { NotificationBanner } from '../panel/NotificationBanner';
import { NotificationControls } from '../panel/NotificationControls';
import { ScaleControls } from '../panel/ScaleControls';

/** The insets of a 390 by 844 pt iPhone. */
const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

declare global {
  /** Set by the screenshots, to simulate the system text size. */
  var simulatedFontScale: number | undefined;
}

// react-native-web always reports a scale of 1, and has no setter in a browser.
Dimensions.get('window').fontScale = globalThis.simulatedFontScale ?? 1;

const platform = createBrowserPlatform();
const session = createSession(platform);
globalThis.preview = createPreviewApi(platform, session);

export default function BrowserApp(): ReactElement {
  // preview.css gives the body the size of a phone when the window is wide.
  const { clientWidth: width, clientHeight: height } = document.body;
  const isWindowWide = useWindowDimensions().width > width + 1;
  const sidebar = isWindowWide ? document.getElementById('control-panel') : null;
  const controlPanel = (
    <ControlPanel platform={platform} isCollapsed={!sidebar}>
      <ScaleControls scale={platform.bluetooth} />
      <DeviceControls platform={platform} />
      <NotificationControls standIns={platform} />
      <IntegrationControls standIns={platform} />
      <FileControls standIns={platform} />
    </ControlPanel>
  );

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        <App platform={platform} session={session} />
        <NotificationBanner notifications={platform.notifications} />
        {sidebar ? createPortal(controlPanel, sidebar) : controlPanel}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
