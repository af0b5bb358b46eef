import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { TextInput } from 'react-native';

import { i18n } from '@/i18n';

import { CodeField } from './CodeField';
import { FieldFrame } from './FieldFrame';
import { FieldGroup } from './FieldGroup';
import { formatFieldMessage } from './fieldMessage';
import { TextField } from './TextField';

function ExampleForm({ hasPlot = false }) {
  const { control } = useForm({ defaultValues: { name: '', plot: '', village: '', code: '' } });
  return (
    <FieldGroup>
      <TextField control={control} name="name" kind="name" label="Name" />
      {hasPlot && <TextField control={control} name="plot" label="Plot" />}
      <TextField control={control} name="village" label="Village" />
      <CodeField control={control} name="code" label="Code" length={6} />
    </FieldGroup>
  );
}

test('the return key is "next" on each text field but the last', () => {
  render(<ExampleForm />);

  expect(screen.getByLabelText('Name')).toHaveProp('returnKeyType', 'next');
  expect(screen.getByLabelText('Village')).toHaveProp('returnKeyType', 'done');
});

test('a field that mounts later follows its position in the return key order', () => {
  const labels = ['Name', 'Plot', 'Village'];
  const getIndex = (input: unknown) =>
    labels.indexOf(String((input as TextInput).props.accessibilityLabel));
  jest.spyOn(TextInput.prototype, 'compareDocumentPosition').mockImplementation(function (
    this: TextInput,
    other,
  ) {
    return getIndex(other) > getIndex(this) ? 4 : 2;
  });
  render(<ExampleForm />);

  screen.rerender(<ExampleForm hasPlot />);

  expect(screen.getByLabelText('Plot')).toHaveProp('returnKeyType', 'next');
  expect(screen.getByLabelText('Village')).toHaveProp('returnKeyType', 'done');
});

test("a name field leaves Android's keyboard suggestions on", () => {
  render(<ExampleForm />);

  expect(screen.getByLabelText('Name')).not.toHaveProp('autoCorrect', false);
});

test('a code field keeps only the digits of pasted text', () => {
  render(<ExampleForm />);

  fireEvent.changeText(screen.getByLabelText('Code'), ' 123 456\n');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('123456');
});

test('an error is translated with its parameters', () => {
  render(<FieldFrame errorMessage={formatFieldMessage('common.clearField', { label: 'A|B' })} />);

  expect(screen.getByText('Clear A|B')).toBeOnTheScreen();
});

test('an error that is not a translation key shows the general message', () => {
  render(<FieldFrame errorMessage="Invalid input: expected string" />);

  expect(screen.getByText(i18n.t('common.invalidValue'))).toBeOnTheScreen();
});
