import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { useOverlays } from './overlay-stack';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

interface ToastAction {
  label: string;
  onPress: () => unknown;
}

const SHOWN_MS = { plain: 4000, withAction: 7000 };
/** Clears the tab bar and a main button above it. */
const BOTTOM_CLEARANCE = 144;

const useToast = create<{ toast?: { message: string; action?: ToastAction } }>(() => ({}));

const hideToast = (): void => useToast.setState({ toast: undefined });

export function showToast(message: string, action?: ToastAction): void {
  useToast.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement | null {
  const toast = useToast((state) => state.toast);
  const sheetOpen = useOverlays(({ open }) => open.length > 0);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? SHOWN_MS.withAction : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  const { message, action } = toast;
  return (
    <View
      role="status"
      pointerEvents={action ? 'auto' : 'none'}
      className="absolute inset-x-5 min-h-[52px] flex-row items-center gap-2 rounded-card bg-ink py-1 pl-4 pr-2"
      style={sheetOpen ? { top: insets.top + 12 } : { bottom: insets.bottom + BOTTOM_CLEARANCE }}
    >
      <Text color="page" className="flex-1 py-2">
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          className="min-h-11 justify-center px-3"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="strong" color="brand-tint">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
