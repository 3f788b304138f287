import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DefaultButtonFooter, DefaultButtonScope } from './form/defaultButton';
import { IconButton } from './IconButton';
import { ConfirmOutlet } from './modal/ConfirmProvider';
import { Overlay } from './modal/Overlay';
import { Text } from './Text';
import { useFocusedInputScroll } from './useFocusedInputScroll';
import { useIsWide } from './useIsWide';

const BOTTOM_PADDING = 16;
const SWIPE_CLOSE_DISTANCE = 48;

export interface BottomSheetProps {
  /** Keep the sheet mounted and toggle this, so that it animates and the next modal waits for it. */
  isVisible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Called once the sheet has left the screen. Open the camera or the share sheet from here. */
  onHidden?: () => void;
  /** Mounted only while the sheet is open. A sheet rendered among them opens on top of this one. */
  children: ReactNode;
  /** A `Button` or an `ActionFooter`, which stays above the keyboard. */
  footer?: ReactNode;
  /** False leaves padding and scrolling to the children. */
  scrolls?: boolean;
}

/** A sheet on phones, and a centred dialog on wide screens. */
export function BottomSheet({
  isVisible,
  title,
  subtitle,
  onClose,
  onHidden,
  children,
  footer,
  scrolls = true,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const swipeStartY = useRef(0);
  const focusedInputScrollProps = useFocusedInputScroll();

  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      placement={isWide ? 'center' : 'bottom'}
      onClose={onClose}
      onHidden={onHidden}
    >
      <View
        style={{ paddingBottom: BOTTOM_PADDING + (isWide ? 0 : insets.bottom) }}
        className={`w-full shrink bg-card ${isWide ? 'max-w-lg rounded-sheet pt-3' : 'max-w-2xl rounded-t-sheet'}`}
      >
        <View
          onStartShouldSetResponder={() => !isWide}
          onResponderGrant={(event) => {
            swipeStartY.current = event.nativeEvent.pageY;
          }}
          onResponderRelease={(event) => {
            if (event.nativeEvent.pageY - swipeStartY.current > SWIPE_CLOSE_DISTANCE) onClose();
          }}
        >
          {!isWide && <View className="mb-1 mt-2.5 h-1 w-11 self-center rounded-full bg-border-field" />}
          <View className="flex-row items-center gap-2 py-1 pl-5 pr-2">
            <View className="flex-1">
              <Text role="heading" variant="title">
                {title}
              </Text>
              {!!subtitle && (
                <Text variant="small" color="muted" numberOfLines={2}>
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton
              icon="close"
              variant="plain"
              color="muted"
              label={t('common.close')}
              onPress={onClose}
              className="self-start"
            />
          </View>
        </View>
        <DefaultButtonScope>
          {scrolls ? (
            <ScrollView
              {...focusedInputScrollProps}
              keyboardShouldPersistTaps="handled"
              className="grow-0"
              contentContainerClassName="gap-3 px-5 pb-1 pt-2"
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {!!footer && (
            <View className="gap-2 px-5 pt-3">
              <DefaultButtonFooter>{footer}</DefaultButtonFooter>
            </View>
          )}
        </DefaultButtonScope>
      </View>
      <ConfirmOutlet isActive={isVisible} />
    </Overlay>
  );
}
