import type { ReactNode } from 'react';
import { View } from 'react-native';

import { hideToast, Icon, StatusBarArea, Text, Touchable } from '../../components';
import { useBannerContent, type BannerContent } from './useBannerContent';
import { useRejectionToast } from './useRejectionToast';

function BannerRow({
  icon,
  text,
  needsAttention,
  progress,
  onPress,
}: BannerContent & { onPress: () => void }) {
  return (
    <Touchable aria-label={text} onPress={onPress} className={needsAttention ? 'bg-danger' : 'bg-inverse'}>
      <View className="min-h-11 flex-row items-center gap-2 px-5 py-1">
        <Icon name={icon} size={18} color="white" />
        <Text aria-live="polite" variant="label" color="white" className="flex-1">
          {text}
        </Text>
        <Icon name="chevron-forward" size={18} color="white" />
      </View>
      {progress !== undefined && (
        <View
          style={{ width: `${Math.round(progress * 100)}%` }}
          className="absolute bottom-0 h-1 bg-primary"
        />
      )}
    </Touchable>
  );
}

/** The top safe area of every signed-in screen, with the state of the sync when there is something to say. */
export function SyncBanner({ onPress }: { onPress: () => void }): ReactNode {
  const content = useBannerContent();
  useRejectionToast();

  function handlePress() {
    // The rejection toast asks for this press, and would cover the list that it opens.
    hideToast();
    onPress();
  }

  return <StatusBarArea>{content && <BannerRow {...content} onPress={handlePress} />}</StatusBarArea>;
}
