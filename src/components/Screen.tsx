import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout } from '../theme';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { DefaultButtonFooter, DefaultButtonScope } from './form/defaultButton';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useAsyncPress } from './useAsyncPress';
import { useIsWide } from './useIsWide';

const FOOTER_PADDING = 12;
const FIELD_CLEARANCE = 32;

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** True pads, spaces and scrolls the children. False leaves that to them, as a virtualised list needs. */
  scrolls?: boolean;
  /** A `Button` or an `ActionFooter`, which stays above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** Enables pull to refresh when `scrolls` is true. The spinner shows until its promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Lifts the limit on the content's width on wide screens. */
  isFullWidth?: boolean;
  background?: 'page' | 'card';
}

export function Screen({
  children,
  scrolls = true,
  footer,
  floatingButton,
  onRefresh,
  isFullWidth = false,
  background = 'page',
  ...headerProps
}: ScreenProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  const refresh = useAsyncPress(() => onRefresh?.());
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const isAboveTabBar = tabBarHeight !== undefined && !isWide;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const columnStyle = {
    width: '100%',
    maxWidth: isFullWidth ? undefined : layout.contentMaxWidth,
    alignSelf: 'center',
  } as const;

  return (
    <DefaultButtonScope>
      <View style={{ backgroundColor: colors[background] }} className="flex-1">
        <View className="border-b border-card bg-card">
          <View style={columnStyle}>
            <ScreenHeader {...headerProps} />
          </View>
        </View>
        <View className="flex-1">
          {scrolls ? (
            <KeyboardAwareScrollView
              bottomOffset={(footer ? footerHeight : 0) + FIELD_CLEARANCE}
              keyboardShouldPersistTaps="handled"
              refreshControl={
                onRefresh && <RefreshControl refreshing={refresh.isPending} onRefresh={refresh.handlePress} />
              }
              contentContainerStyle={{
                flexGrow: 1,
                paddingBottom: contentInset + (floatingButton ? FLOATING_BUTTON_CLEARANCE : layout.gutter),
              }}
            >
              <View style={columnStyle} className="grow gap-3 px-5 pt-4">
                {children}
              </View>
            </KeyboardAwareScrollView>
          ) : (
            <View style={[columnStyle, { paddingBottom: contentInset }]} className="flex-1">
              {children}
            </View>
          )}
          {!!floatingButton && !isWide && (
            <View
              style={{ bottom: contentInset, pointerEvents: 'box-none' }}
              className="absolute right-0 h-20 w-20"
            >
              {floatingButton}
            </View>
          )}
        </View>
        {!!floatingButton && isWide && (
          <View style={{ paddingBottom: contentInset }} className="border-t border-control bg-card">
            <View style={columnStyle} className="px-5 py-3">
              {floatingButton}
            </View>
          </View>
        )}
        {!!footer && (
          <KeyboardStickyView offset={{ opened: isAboveTabBar ? tabBarHeight : bottomInset }}>
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={{ paddingTop: FOOTER_PADDING, paddingBottom: FOOTER_PADDING + bottomInset }}
              className="border-t border-control bg-card"
            >
              <View style={columnStyle} className="gap-2 px-5">
                <DefaultButtonFooter>{footer}</DefaultButtonFooter>
              </View>
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </DefaultButtonScope>
  );
}
