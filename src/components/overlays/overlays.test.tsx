import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';
import { BackHandler, StyleSheet } from 'react-native';

import { sizes } from '@/theme/tokens';

import { Button, FloatingButton } from '../controls/Button';
import { Text } from '../display/Text';
import { Footer } from '../layout/Footer';
import { BottomSheet } from './BottomSheet';
import { useConfirm } from './confirmContext';
import { PickerSheet } from './PickerSheet';
import { useToast } from './toastContext';
import { UiProvider } from './UiProvider';

const FARMERS = [
  { value: '1', label: 'Ramesh Patil', description: 'Sangola' },
  { value: '2', label: 'Sunita More', description: 'Atpadi' },
];
const MANY_FARMERS = [
  ...FARMERS,
  ...Array.from({ length: 6 }, (_, index) => ({
    value: `other-${index}`,
    label: `Farmer ${index}`,
    description: 'Jat',
  })),
];

function PaymentSheet({ isDirty = false, farmers = FARMERS }) {
  const [isOpen, setIsOpen] = useState(true);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [farmerName, setFarmerName] = useState('Choose farmer');
  return (
    <BottomSheet title="Payment" isOpen={isOpen} isDirty={isDirty} onClose={() => setIsOpen(false)}>
      <Button label={farmerName} onPress={() => setIsPickerOpen(true)} />
      <PickerSheet
        title="Farmer"
        isOpen={isPickerOpen}
        options={farmers}
        onSelect={(option) => setFarmerName(option.label)}
        onClose={() => setIsPickerOpen(false)}
      />
    </BottomSheet>
  );
}

const pressButton = (name: string | RegExp) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const queryHeading = (name: string) => screen.queryByRole('heading', { name });

let backListeners: Parameters<typeof BackHandler.addEventListener>[1][];
const pressAndroidBack = () => act(() => void backListeners.at(-1)?.({} as never));

beforeEach(() => {
  backListeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.push(listener);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
  });
});

describe('useConfirm', () => {
  function requestConfirmation() {
    const { result } = renderHook(useConfirm, { wrapper: UiProvider });
    const onAnswer = jest.fn();
    act(() => void result.current({ title: 'Delete?', confirmLabel: 'Delete' }).then(onAnswer));
    return onAnswer;
  }

  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves a press on %s to %s', async (label, expected) => {
    const onAnswer = requestConfirmation();

    await pressButton(label);

    expect(onAnswer).toHaveBeenCalledWith(expected);
  });

  test("resolves Android's back button to false", async () => {
    const onAnswer = requestConfirmation();

    await act(async () => pressAndroidBack());

    expect(onAnswer).toHaveBeenCalledWith(false);
  });
});

describe('BottomSheet', () => {
  test('closes on a press on the backdrop', () => {
    render(<PaymentSheet />, { wrapper: UiProvider });

    fireEvent.press(screen.getByTestId('overlay-backdrop', { includeHiddenElements: true }));

    expect(queryHeading('Payment')).toBeNull();
  });

  test("Android's back button closes only the top sheet", async () => {
    render(<PaymentSheet />, { wrapper: UiProvider });
    await pressButton('Choose farmer');

    pressAndroidBack();

    expect(queryHeading('Farmer')).toBeNull();
    expect(queryHeading('Payment')).toBeOnTheScreen();
  });

  test('stays open with unsaved input when the user keeps editing', async () => {
    render(<PaymentSheet isDirty />, { wrapper: UiProvider });

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(queryHeading('Payment')).toBeOnTheScreen();
  });

  test('closes with unsaved input when the user discards it', async () => {
    render(<PaymentSheet isDirty />, { wrapper: UiProvider });

    await pressButton('Close');
    await pressButton('Discard');

    expect(queryHeading('Payment')).toBeNull();
  });
});

describe('PickerSheet', () => {
  async function openPicker(farmers: typeof FARMERS) {
    render(<PaymentSheet farmers={farmers} />, { wrapper: UiProvider });
    await pressButton('Choose farmer');
  }

  test('searches the descriptions of a long list', async () => {
    await openPicker(MANY_FARMERS);

    fireEvent.changeText(screen.getByLabelText('Search'), 'atpadi');

    expect(screen.getByText('Sunita More')).toBeOnTheScreen();
    expect(screen.queryByText('Ramesh Patil')).toBeNull();
  });

  test('has no search field for a short list', async () => {
    await openPicker(FARMERS);

    expect(screen.queryByLabelText('Search')).toBeNull();
  });

  test('takes only the height of a short list', async () => {
    await openPicker(FARMERS);

    expect(screen.getByLabelText('Farmer')).toHaveStyle({ flexGrow: 0 });
  });

  test.each([
    ['short', FARMERS],
    ['long', MANY_FARMERS],
  ])('returns the pressed option of a %s list to the sheet below', async (_name, farmers) => {
    await openPicker(farmers);

    await pressButton(/Sunita More/);

    expect(screen.getByRole('button', { name: 'Sunita More' })).toBeOnTheScreen();
  });
});

describe('a toast', () => {
  function Page({ children }: { children?: ReactNode }) {
    const showToast = useToast();
    return (
      <>
        <Button label="Save" onPress={() => showToast('Saved')} />
        {children}
      </>
    );
  }

  const getToastStyle = () => StyleSheet.flatten(screen.getByTestId('toast').props.style);
  const floatingButtonOnTab = (
    <BottomTabBarHeightContext value={sizes.tabBar}>
      <FloatingButton label="New farmer" onPress={jest.fn()} />
    </BottomTabBarHeightContext>
  );
  let initialBottom: number;

  beforeEach(async () => {
    render(<Page />, { wrapper: UiProvider });
    await pressButton('Save');
    initialBottom = getToastStyle().bottom;
  });

  test('rises above a floating button', () => {
    screen.rerender(<Page>{floatingButtonOnTab}</Page>);

    expect(getToastStyle().bottom).toBeGreaterThan(sizes.tabBar + sizes.touch);
  });

  test('returns when the floating button unmounts', () => {
    screen.rerender(<Page>{floatingButtonOnTab}</Page>);

    screen.rerender(<Page />);

    expect(getToastStyle().bottom).toBe(initialBottom);
  });

  test('rises above a footer of two rows', () => {
    screen.rerender(
      <Page>
        <Footer>
          <Text>Share</Text>
        </Footer>
      </Page>,
    );

    fireEvent(screen.getByText('Share'), 'layout', { nativeEvent: { layout: { height: 130 } } });

    expect(getToastStyle().bottom).toBeGreaterThan(130);
  });

  test('moves to the top while a sheet is open', () => {
    screen.rerender(
      <Page>
        <PaymentSheet />
      </Page>,
    );

    expect(getToastStyle()).toHaveProperty('top');
  });
});
