import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Modal, Platform } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { i18n } from '../../../../i18n/i18n';
import { darkTheme } from '../../../../theme/theme';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';
import { PdfView } from './PdfView';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/Caches',
}));

const PICKED_INSTANT = new Date('2026-03-09T23:45');

const PICKER_CASES = [
  { mode: 'date', value: '2026-03-01', expected: '2026-03-09' },
  { mode: 'time', value: '09:00', expected: '23:45' },
];

function Providers({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={darkTheme}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}

function createPickerProps({ mode, value } = PICKER_CASES[0]) {
  return {
    mode,
    value,
    title: 'Due',
    confirmLabel: 'Done',
    cancelLabel: 'Cancel',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

describe('AndroidDateTimePicker', () => {
  const openDialog = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation();
  const dismissDialog = jest
    .spyOn(DateTimePickerAndroid, 'dismiss')
    .mockImplementation();

  beforeEach(() => jest.clearAllMocks());

  test.each(PICKER_CASES)('confirms the local $mode', pickerCase => {
    const props = createPickerProps(pickerCase);
    render(<AndroidDateTimePicker {...props} />);

    openDialog.mock.lastCall[0].onValueChange({}, PICKED_INSTANT);

    expect(props.onConfirm).toHaveBeenCalledWith(pickerCase.expected);
  });

  test.each(['onDismiss', 'onError'])('%s cancels', callbackName => {
    const props = createPickerProps();
    render(<AndroidDateTimePicker {...props} />);

    openDialog.mock.lastCall[0][callbackName]();

    expect(props.onCancel).toHaveBeenCalled();
  });

  test('new callback props do not reopen the dialog', () => {
    render(<AndroidDateTimePicker {...createPickerProps()} />);

    screen.rerender(<AndroidDateTimePicker {...createPickerProps()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog', () => {
    render(<AndroidDateTimePicker {...createPickerProps()} />);

    screen.unmount();

    expect(dismissDialog).toHaveBeenCalledWith('date');
  });
});

describe('IosDateTimePicker', () => {
  function selectAndPress(props, buttonName) {
    render(<IosDateTimePicker {...props} />, { wrapper: Providers });
    fireEvent(screen.getByTestId('systemPicker'), 'change', {
      nativeEvent: { timestamp: PICKED_INSTANT.getTime() },
    });
    fireEvent.press(screen.getByRole('button', { name: buttonName }));
  }

  function finishDismissal() {
    screen.UNSAFE_getByType(Modal).props.onDismiss();
  }

  test.each(PICKER_CASES)(
    'confirms the local $mode only after the modal has closed',
    pickerCase => {
      const props = createPickerProps(pickerCase);

      selectAndPress(props, 'Done');

      expect(props.onConfirm).not.toHaveBeenCalled();
      finishDismissal();
      expect(props.onConfirm).toHaveBeenCalledWith(pickerCase.expected);
    },
  );

  test('Cancel discards the selection', () => {
    const props = createPickerProps();

    selectAndPress(props, 'Cancel');
    finishDismissal();

    expect(props.onCancel).toHaveBeenCalled();
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});

describe('PdfView', () => {
  function renderPdfView() {
    render(<PdfView path="cache/INV 1.pdf" accessibilityLabel="Invoice" />, {
      wrapper: Providers,
    });
    return screen.getByTestId('pdfPages');
  }

  test.each([
    ['android', '/Caches/cache/INV 1.pdf'],
    ['ios', 'file:///Caches/cache/INV%201.pdf'],
  ])('the %s source is %s', (platform, expected) => {
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
    const pages = renderPdfView();
    replacedPlatform.restore();

    expect(pages.props.params.source).toBe(expected);
  });

  test('a render error shows a message', () => {
    fireEvent(renderPdfView(), 'error', { nativeEvent: {} });

    expect(screen.getByRole('alert')).toHaveTextContent(/can't be shown/);
  });
});
