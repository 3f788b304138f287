import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { UiProvider } from '../../src/components';

function Providers({ children }) {
  return (
    <SafeAreaProvider>
      <UiProvider>{children}</UiProvider>
    </SafeAreaProvider>
  );
}

/** Renders a component that needs neither the store nor a navigator. */
export function renderComponent(element) {
  return render(element, { wrapper: Providers });
}
