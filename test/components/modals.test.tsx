import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';

import { ActionSheet, BottomSheet, Button, OptionSheet, Text, useConfirm } from '../../src/components';
import { ModalMock } from '../support/modalMock';
import { renderComponent } from '../support/renderComponent';

const QUESTION = { title: 'Cancel the order?', confirmLabel: 'Yes' };
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function OrderActions({ onAnswer = jest.fn() }) {
  const confirm = useConfirm();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const askQuestion = () => void confirm(QUESTION).then(onAnswer);
  return (
    <>
      <Button label="Ask" onPress={askQuestion} />
      <Button label="Open first" onPress={() => setSheetName('first')} />
      <Button label="Open menu" onPress={() => setSheetName('menu')} />
      <BottomSheet isVisible={sheetName === 'first'} title="First" onClose={closeSheet}>
        <Button label="Ask inside" onPress={askQuestion} />
        <Button
          label="Close and ask"
          onPress={() => {
            closeSheet();
            askQuestion();
          }}
        />
        <Button label="Open second" onPress={() => setSheetName('second')} />
      </BottomSheet>
      <BottomSheet isVisible={sheetName === 'second'} title="Second" onClose={closeSheet}>
        <Text>Content</Text>
      </BottomSheet>
      <ActionSheet
        isVisible={sheetName === 'menu'}
        title="Menu"
        onClose={closeSheet}
        actions={[false, { label: 'Cancel order', icon: 'close', onPress: askQuestion }]}
      />
    </>
  );
}

test.each([
  ['Yes', true],
  ['Cancel', false],
])('pressing %s answers %s', async (buttonName, expected) => {
  const onAnswer = jest.fn();
  renderComponent(<OrderActions onAnswer={onAnswer} />);

  pressButton('Ask');
  pressButton(buttonName);

  await waitFor(() => expect(onAnswer.mock.calls).toEqual([[expected]]));
});

test("Android's back button declines the question", async () => {
  const onAnswer = jest.fn();
  renderComponent(<OrderActions onAnswer={onAnswer} />);
  pressButton('Ask');

  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

  await waitFor(() => expect(onAnswer.mock.calls).toEqual([[false]]));
});

test('a question asked from an open sheet is presented by that sheet', () => {
  renderComponent(<OrderActions />);

  pressButton('Open first');
  pressButton('Ask inside');

  const sheet = within(screen.UNSAFE_getAllByType(Modal)[0]);
  expect(sheet.getByText('First')).toBeOnTheScreen();
  expect(sheet.getByText('Cancel the order?')).toBeOnTheScreen();
});

test('a question asked while a sheet closes follows the sheet', () => {
  renderComponent(<OrderActions />);

  pressButton('Open first');
  pressButton('Close and ask');

  expect(screen.queryByText('First')).toBeNull();
  expect(screen.getByText('Cancel the order?')).toBeOnTheScreen();
});

test('a sheet opened while another closes follows it', () => {
  renderComponent(<OrderActions />);

  pressButton('Open first');
  pressButton('Open second');

  expect(screen.queryByText('First')).toBeNull();
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a sheet is dismissed after the sheet on top of it', () => {
  const dismissedTitles = [];
  const buildSheetProps = (title) => ({
    title,
    onClose: jest.fn(),
    onHidden: () => dismissedTitles.push(title),
  });
  const buildSheets = (isVisible) => (
    <BottomSheet isVisible={isVisible} {...buildSheetProps('Lower')}>
      <BottomSheet isVisible={isVisible} {...buildSheetProps('Upper')} />
    </BottomSheet>
  );
  renderComponent(buildSheets(true));

  screen.rerender(buildSheets(false));

  expect(dismissedTitles).toEqual(['Upper', 'Lower']);
});

test('closing a sheet dismisses a sheet that is still open on top of it', () => {
  const buildSheets = (isVisible) => (
    <BottomSheet isVisible={isVisible} title="Lower" onClose={jest.fn()}>
      <BottomSheet isVisible title="Upper" onClose={jest.fn()} />
    </BottomSheet>
  );
  renderComponent(buildSheets(true));

  screen.rerender(buildSheets(false));

  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
});

test('an action runs after its sheet has closed', () => {
  renderComponent(<OrderActions />);

  pressButton('Open menu');
  pressButton('Cancel order');

  expect(screen.queryByText('Menu')).toBeNull();
  expect(screen.getByText('Cancel the order?')).toBeOnTheScreen();
});

test('an option sheet reports the chosen value', () => {
  const onSelect = jest.fn();
  const options = [
    { value: 58, label: '58 mm' },
    { value: 80, label: '80 mm' },
  ];
  renderComponent(
    <OptionSheet
      isVisible
      title="Paper"
      options={options}
      value={58}
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
  );

  fireEvent.press(screen.getByRole('radio', { name: '80 mm', checked: false }));

  expect(onSelect.mock.calls).toEqual([[80]]);
});

test('a tap on the backdrop closes a sheet only once it has opened', () => {
  const onClose = jest.fn();
  renderComponent(<BottomSheet isVisible title="Payment" onClose={onClose} />);
  const getModalProps = () => screen.UNSAFE_getByType(ModalMock).props;
  const tapBackdrop = () => getModalProps().customBackdrop.props.onResponderRelease();

  tapBackdrop();
  act(() => getModalProps().onModalShow());
  tapBackdrop();

  expect(onClose).toHaveBeenCalledTimes(1);
});
