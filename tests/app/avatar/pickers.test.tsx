import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { STARTING_LOOK } from '@core/looks';
import { LookPicker } from '@/avatar/LookPicker';
import { PetLookPicker } from '@/avatar/PetLookPicker';
import { buildTheme } from '@/ui/theme';

const show = (picker: React.ReactElement) =>
  render(<PaperProvider theme={buildTheme(false, 1)}>{picker}</PaperProvider>);

test('a choice changes one part of a look, and only the open tab is drawn', () => {
  const onChange = jest.fn();
  show(<LookPicker look={STARTING_LOOK} onChange={onChange} />);
  expect(screen.getAllByRole('radio')).toHaveLength(3);
  fireEvent.press(screen.getByLabelText('Hair'));
  fireEvent.press(screen.getByRole('radio', { name: 'Locs' }));
  expect(onChange).toHaveBeenCalledWith({ ...STARTING_LOOK, hair: 'locs' });
});

test('a cat is offered the shapes of cats', () => {
  const onChange = jest.fn();
  show(
    <PetLookPicker species="cat" look={{ shape: 'fluffy', coat: 'grey' }} onChange={onChange} />,
  );
  expect(screen.queryByRole('radio', { name: 'Dachshund' })).toBeNull();
  expect(screen.getByRole('radio', { name: 'Fluffy' })).toBeChecked();
  fireEvent.press(screen.getByRole('radio', { name: 'Striped' }));
  expect(onChange).toHaveBeenCalledWith({ shape: 'fluffy', coat: 'striped' });
});
