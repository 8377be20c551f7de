import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlatform } from '@/hooks/usePlatform';
import { type ShowToast, ShowToastContext, type Toast } from '@/hooks/useToast';
import { RADIUS, SCREEN_MARGIN } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

import { FadeInView } from './FadeInView';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

const DURATIONS_MS = { success: 2500, danger: 5000 };

const CurrentToastContext = createContext<Toast | null>(null);

/** While `isSuspended`, the latest toast waits, because it may hold a name or a weight. */
export function ToastProvider({
  isSuspended,
  children,
}: PropsWithChildren<{ isSuspended: boolean }>): ReactElement {
  const { haptics } = usePlatform();
  const [latestToast, setLatestToast] = useState<Toast | null>(null);
  const toast = isSuspended ? null : latestToast;
  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => setLatestToast({ message, tone }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.tone === 'success') haptics.playSuccess();
    else haptics.playWarning();
    const timer = setTimeout(() => setLatestToast(null), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [haptics, toast]);

  return (
    <ShowToastContext value={showToast}>
      <CurrentToastContext value={toast}>
        {children}
        <ToastOutlet />
      </CurrentToastContext>
    </ShowToastContext>
  );
}

/** Draws the current toast at the top, clear of the keyboard. A native modal needs its own outlet. */
export function ToastOutlet(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = use(CurrentToastContext);
  if (!toast) return null;
  return (
    <FadeInView animationKey={toast.message} style={[styles.container, { top }]}>
      <Row gap={8} style={styles.toast}>
        <Icon
          name={toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
          color={toast.tone}
        />
        <Text variant="labelStrong">{toast.message}</Text>
      </Row>
    </FadeInView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    pointerEvents: 'none',
  },
  toast: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
}));
