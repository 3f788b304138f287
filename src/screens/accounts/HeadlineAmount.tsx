import type { ReactNode } from 'react';

import { Skeleton, Text } from '../../components';

const MAX_HERO_LENGTH = 10;

/** `text` is undefined while it loads. */
export function HeadlineAmount({ text }: { text: string | undefined }): ReactNode {
  if (text === undefined) return <Skeleton width={150} height={38} />;
  return (
    <Text
      variant={text.length > MAX_HERO_LENGTH ? 'figure' : 'hero'}
      maxFontSizeMultiplier={1.1}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </Text>
  );
}
