import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/helpers/render-component';
import { AppText } from './AppText';
import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { ScreenHeader } from './ScreenHeader';

const Stack = createNativeStackNavigator();

function renderForm(hasChanges: boolean) {
  return renderComponent(
    <NavigationContainer initialState={{ index: 1, routes: [{ name: 'Home' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home">{() => <AppText testID="home" />}</Stack.Screen>
        <Stack.Screen name="Form">
          {({ navigation }) => (
            <>
              <ScreenHeader />
              <Button title="Save" onPress={() => navigation.popTo('Home')} />
              <DiscardGuard hasChanges={hasChanges} />
            </>
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

function pressButtons(...names: string[]) {
  for (const name of names) fireEvent.press(screen.getByRole('button', { name }));
}

test('leaves an unchanged form without a question', async () => {
  await renderForm(false);

  pressButtons('Back');

  expect(screen.getByTestId('home')).toBeOnTheScreen();
});

test('stays on a changed form after Keep editing', async () => {
  await renderForm(true);

  pressButtons('Back', 'Keep editing');

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('leaves a changed form after Discard', async () => {
  await renderForm(true);

  pressButtons('Back', 'Discard');

  expect(screen.getByTestId('home')).toBeOnTheScreen();
});

test('leaves a saved form without a question', async () => {
  await renderForm(true);

  pressButtons('Save');

  expect(screen.getByTestId('home')).toBeOnTheScreen();
});
