import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

interface FocusRegionProps {
  ref: Ref<View>;
  className?: string;
  children: ReactNode;
}

/** A view that code can focus, but that is no tab stop and shows no focus ring. */
export function FocusRegion(props: FocusRegionProps): ReactNode {
  return <View tabIndex={-1} style={{ outlineStyle: 'solid', outlineWidth: 0 }} {...props} />;
}
