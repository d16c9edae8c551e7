import { useIsFocused } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBanner } from './ConnectionBanner';
import { ToastHost } from './ToastHost';

export interface ScreenProps {
  /** Stays put above the content. A PageHeader that should scroll away goes in the children. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  dock?: ReactNode;
  /** Floats over the content's lower right corner. The content gets room to scroll clear of it. */
  floating?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  scrollProps?: ScrollViewProps & { ref?: Ref<ScrollView> };
  /** The tab bar already keeps clear of the home bar. */
  inTabs?: boolean;
  /** The screen below a sheet is the page's main landmark already. */
  inSheet?: boolean;
  children?: ReactNode;
}

function WhileFocused({ children }: { children: ReactNode }) {
  return useIsFocused() ? children : null;
}

/** The frame of every screen: safe areas, the offline banner, a centred column, toasts and the dock. */
export function Screen({
  header,
  dock,
  floating,
  scroll = true,
  scrollProps,
  inTabs,
  inSheet,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      role={inSheet ? undefined : 'main'}
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom: inTabs ? 0 : insets.bottom }}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <WhileFocused>
          <ConnectionBanner />
        </WhileFocused>
        <View className="w-full max-w-column flex-1 self-center">
          {header && <View className="gap-3 px-4 pb-2">{header}</View>}
          <View className="flex-1">
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName={`grow gap-3 px-4 ${floating ? 'pb-24' : 'pb-6'}`}
                {...scrollProps}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {floating && <View className="absolute bottom-4 right-4">{floating}</View>}
          </View>
          <WhileFocused>
            <ToastHost />
          </WhileFocused>
          {dock && <View className="gap-2 px-4 pb-4 pt-2">{dock}</View>}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
