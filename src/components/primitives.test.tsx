import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { TestApp } from '../../test/testApp';
import { PlatformContext } from '../hooks/usePlatform';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { SettingField } from './SettingField';
import { SlideToConfirm } from './SlideToConfirm';
import { SteppedSlider } from './SteppedSlider';

async function renderPrimitive(element: ReactElement) {
  const { platform, services } = await TestApp.create();
  function Providers({ children }: { children: ReactNode }) {
    return (
      <PlatformContext value={platform}>
        <I18nextProvider i18n={services.locale.store.getState().i18n}>{children}</I18nextProvider>
      </PlatformContext>
    );
  }
  render(element, { wrapper: Providers });
  // Icons load their font asynchronously.
  await act(async () => {});
}

function performAction(role: string, actionName: string) {
  fireEvent(screen.getByRole(role), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('SettingField', () => {
  async function typeRate(onCommit: (text: string) => string | null | Promise<null>) {
    await renderPrimitive(<SettingField label="Rate" value="0.1" onCommit={onCommit} />);
    fireEvent.changeText(screen.getByLabelText('Rate'), '0,20');
  }
  const sendEvent = (name: string) =>
    act(async () => fireEvent(screen.getByLabelText('Rate'), name));

  it('commits once when a submit is followed by a blur', async () => {
    const onCommit = jest.fn(() => null);
    await typeRate(onCommit);

    await sendEvent('submitEditing');
    await sendEvent('blur');

    expect(onCommit.mock.calls).toEqual([['0,20']]);
  });

  it('keeps the typed text beside its error', async () => {
    await typeRate(() => 'Too high.');

    await sendEvent('blur');

    expect(screen.getByText('Too high.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('0,20');
  });

  it('shows a failed save', async () => {
    await typeRate(() => Promise.reject(new Error('disk full')));

    await sendEvent('blur');

    expect(screen.getByText('Couldn’t save. Please try again.')).toBeOnTheScreen();
  });

  it('commits when it unmounts without a blur', async () => {
    const onCommit = jest.fn(() => null);
    await typeRate(onCommit);

    screen.unmount();

    expect(onCommit).toHaveBeenCalledWith('0,20');
  });
});

describe('SteppedSlider', () => {
  it.each([
    [510, 'increment', [[525]]],
    [510, 'decrement', [[490]]],
    [700, 'decrement', [[525]]],
    [525, 'increment', []],
  ])('from value=%d, %s gives the calls %j', async (value, actionName, expectedCalls) => {
    const onChange = jest.fn();
    await renderPrimitive(
      <SteppedSlider
        label="Frequency"
        steps={[400, 490, 525]}
        value={value}
        unit=" MHz"
        onChange={onChange}
      />,
    );

    performAction('adjustable', actionName);

    expect(onChange.mock.calls).toEqual(expectedCalls);
  });
});

describe('SlideToConfirm', () => {
  it.each([
    [false, 1],
    [true, 0],
  ])(
    'with isLoading=%s, the accessibility action confirms %d times',
    async (isLoading, callCount) => {
      const onConfirm = jest.fn();
      await renderPrimitive(
        <SlideToConfirm label="Slide to reboot" isLoading={isLoading} onConfirm={onConfirm} />,
      );

      performAction('button', 'activate');

      expect(onConfirm).toHaveBeenCalledTimes(callCount);
    },
  );
});

describe('BottomSheet', () => {
  function SiblingSheets({ isFirstVisible }: { isFirstVisible: boolean }) {
    return (
      <>
        <BottomSheet isVisible={isFirstVisible} title="First" onClose={jest.fn()}>
          <AppText>First content</AppText>
        </BottomSheet>
        <BottomSheet isVisible title="Second" onClose={jest.fn()}>
          <AppText>Second content</AppText>
        </BottomSheet>
      </>
    );
  }

  it('presents a sibling sheet only after the first has closed', async () => {
    await renderPrimitive(<SiblingSheets isFirstVisible />);
    expect(screen.queryByText('Second content')).toBeNull();

    screen.rerender(<SiblingSheets isFirstVisible={false} />);

    expect(await screen.findByText('Second content')).toBeOnTheScreen();
  });
});
