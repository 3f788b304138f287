import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, ScrollView, TextInput } from 'react-native';

import { BottomSheet } from '../../src/components';
import { renderComponent } from '../support/renderComponent';

/** Shrinks a sheet's content to 200 points while an input of 46 points at `inputTop` has the focus. */
function shrinkSheet({ inputTop, scrollOffset }) {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onMeasure) => onMeasure(20, inputTop, 350, 46),
  });
  renderComponent(<BottomSheet isVisible title="Customer" onClose={jest.fn()} />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  // Jest's ScrollView does not set this ref.
  scrollView.props.innerViewRef.current = {};
  scrollView.instance.scrollTo.mockClear();

  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: scrollOffset } } });
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 200 } } });
  return scrollView.instance.scrollTo.mock.calls;
}

test('on iOS a sheet scrolls to the focused input that the keyboard has hidden', () => {
  expect(shrinkSheet({ inputTop: 400, scrollOffset: 0 })).toEqual([[{ y: 278, animated: false }]]);
});

test('on iOS a sheet does not scroll while the focused input is in view', () => {
  expect(shrinkSheet({ inputTop: 400, scrollOffset: 350 })).toEqual([]);
});
