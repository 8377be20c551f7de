import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { usePlatform } from '@/hooks/usePlatform';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { type ShowToast, ShowToastContext, type Toast } from '@/hooks/useToast';
import { CARD_GAP, RADIUS, SCREEN_MARGIN } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

import { FadeInView } from './FadeInView';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

const DURATIONS_MS = { success: 2500, danger: 5000, withAction: 8000 };

interface ToastState {
  toast: Toast | null;
  /** One for each focused screen. The last applies, since the lock screen covers another. */
  offsets: { bottom: number }[];
}

const ToastStoreContext = createContext<StoreApi<ToastState> | null>(null);
const IsSuspendedContext = createContext(false);

/** While `isSuspended`, the latest toast waits, because it may hold a name or a weight. */
export function ToastProvider({
  isSuspended,
  children,
}: PropsWithChildren<{ isSuspended: boolean }>): ReactElement {
  const { haptics } = usePlatform();
  const [store] = useState(() => createStore<ToastState>(() => ({ toast: null, offsets: [] })));
  const toast = useStore(store, (state) => state.toast);
  const showToast: ShowToast = (message, tone, action) =>
    store.setState({ toast: { message, tone: tone ?? 'success', action } });

  useEffect(() => {
    if (!toast || isSuspended) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.tone === 'success') haptics.playSuccess();
    else haptics.playWarning();
    const durationMs = DURATIONS_MS[toast.action ? 'withAction' : toast.tone];
    const timer = setTimeout(() => store.setState({ toast: null }), durationMs);
    return () => clearTimeout(timer);
  }, [haptics, isSuspended, store, toast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastStoreContext value={store}>
        <IsSuspendedContext value={isSuspended}>
          {children}
          <ToastOutlet />
        </IsSuspendedContext>
      </ToastStoreContext>
    </ShowToastContext>
  );
}

/** Keeps toasts above the lowest `bottomOffset` points while this screen is focused. */
export function useToastOffset(bottomOffset: number): void {
  const store = useRequiredContext(ToastStoreContext, 'ToastStoreContext');
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    const offset = { bottom: bottomOffset };
    store.setState(({ offsets }) => ({ offsets: [...offsets, offset] }));
    return () =>
      store.setState(({ offsets }) => ({ offsets: offsets.filter((other) => other !== offset) }));
  }, [bottomOffset, isFocused, store]);
}

/**
 * Draws the current toast. A native modal needs its own outlet, which skips a toast from before it
 * mounted, so that the toast does not cover the buttons of the dialog that follows it.
 */
export function ToastOutlet(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const store = useRequiredContext(ToastStoreContext, 'ToastStoreContext');
  const isSuspended = use(IsSuspendedContext);
  const { toast, offsets } = useStore(store);
  const { bottom } = offsets.at(-1) ?? insets;
  const [toastAtMount] = useState(toast);
  if (!toast || toast === toastAtMount || isSuspended) return null;
  const { action, message, tone } = toast;

  function runAction(): void {
    // A second tap can arrive before the toast has unmounted.
    if (store.getState().toast !== toast) return;
    store.setState({ toast: null });
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: bottom + CARD_GAP }]}
    >
      <FadeInView animationKey={message} style={[styles.toast, !action && styles.inert]}>
        <Row gap={8} fills style={styles.message}>
          <Icon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} color={tone} />
          <Text variant="labelStrong">{message}</Text>
        </Row>
        {action && <TextButton label={action.label} onPress={runAction} style={styles.action} />}
      </FadeInView>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  inert: { pointerEvents: 'none' },
  message: { minHeight: 48, paddingHorizontal: 14, paddingVertical: 10 },
  action: { paddingRight: 16, paddingLeft: 8 },
}));
