import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/helpers/render-component';
import { TextField } from './TextField';

test('counts an emoji sequence as one character', async () => {
  await renderComponent(<TextField label="Your name" value="Su👨‍👩‍👧" maxGraphemes={30} />);

  expect(screen.getByLabelText('3 of 30 characters')).toHaveTextContent('3/30');
});

test('shows its error as an alert', async () => {
  await renderComponent(<TextField label="Your name" value="" error="Enter a name" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
});
