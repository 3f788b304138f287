import { screen, within } from '@testing-library/react-native';

/** The names of the listed stops, in order, without the unplaced ones. */
export function listStopNames() {
  return within(screen.getByTestId('stop-sequence'))
    .queryAllByText(/^(Ayşe|Murat|Elif|Sevgi)$/)
    .map((text) => text.props.children);
}
