import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TextVariant } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface CopyableValueProps {
  label: string;
  value: string;
  /** What is copied, if it differs from `value`. */
  copiedText?: string;
  variant?: TextVariant;
}

/** The button itself confirms the copy, because a toast would be hidden under a sheet. */
export function CopyableValue({
  label,
  value,
  copiedText = value,
  variant = 'strong',
}: CopyableValueProps): ReactNode {
  const { t } = useTranslation();
  const [isCopied, setIsCopied] = useState(false);
  return (
    <View className="gap-1.5 rounded-field bg-inset px-4 py-3">
      <Text variant="caption" color="secondary" className="pr-8">
        {label}
      </Text>
      <Text variant={variant} selectable>
        {value}
      </Text>
      <IconButton
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        variant="plain"
        color={isCopied ? 'success' : 'primary'}
        label={t(isCopied ? 'clipboard.copied' : 'clipboard.copy', { label })}
        onPress={async () => setIsCopied(await setStringAsync(copiedText))}
        className="absolute right-0 top-0"
      />
    </View>
  );
}
