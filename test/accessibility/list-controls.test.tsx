import Slider from '@react-native-community/slider';
import { render } from '@testing-library/react-native';
import { Pressable, Switch, Text, TextInput, View } from 'react-native';

import { listControls, listControlsWithoutRoleOrLabel } from './list-controls';

test.each([
  { description: 'a pressable without a label', control: <Pressable role="button" onPress={jest.fn()} /> },
  {
    description: 'a pressable with a blank label',
    control: <Pressable role="button" aria-label=" " onPress={jest.fn()} />,
  },
  { description: 'a pressable without a role', control: <Pressable aria-label="Send" onPress={jest.fn()} /> },
  {
    description: 'a pressable outside the focus order',
    control: <Pressable accessible={false} onPress={jest.fn()} />,
  },
  { description: 'a pressable text', control: <Text onPress={jest.fn()} /> },
  {
    description: 'a view with an accessibility action',
    control: <View accessible onAccessibilityAction={jest.fn()} />,
  },
  { description: 'an input with only a placeholder', control: <TextInput placeholder="Name" /> },
  { description: 'a switch without a label', control: <Switch /> },
  { description: 'a slider without a label', control: <Slider /> },
])('reports $description', ({ control }) => {
  const { root } = render(control);

  expect(listControlsWithoutRoleOrLabel(root)).toHaveLength(1);
});

test('accepts a pressable with a role and a label', () => {
  const { root } = render(<Pressable role="button" aria-label="Send" onPress={jest.fn()} />);

  expect(listControls(root)).toMatchObject([{ role: 'button', label: 'Send' }]);
  expect(listControlsWithoutRoleOrLabel(root)).toEqual([]);
});
