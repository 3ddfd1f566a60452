import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { useState } from 'react';

import { pressAndroidBack, testOnAndroid } from '../../../test/helpers/press-android-back';
import { renderComponent } from '../../../test/helpers/render-component';
import { Button } from './Button';
import { Sheet } from './Sheet';

function MemberMenu() {
  const [memberName, setMemberName] = useState<string | null>(null);
  return (
    <>
      <Button title="Open" onPress={() => setMemberName('Elif')} />
      <Sheet visible={memberName !== null} title="Member" onClose={() => setMemberName(null)}>
        <Button title={`Remove ${memberName}`} onPress={() => setMemberName(null)} />
      </Sheet>
    </>
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(async () => {
  await renderComponent(<MemberMenu />);
  pressButton('Open');
});

test('hides the content beneath it from screen readers', () => {
  expect(screen.getByRole('heading', { name: 'Member' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('closes on a press outside it', () => {
  pressButton('Dismiss');

  expect(screen.queryByRole('heading', { name: 'Member' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

testOnAndroid('closes on Back', () => {
  pressAndroidBack();

  expect(screen.queryByRole('heading', { name: 'Member' })).toBeNull();
});

test('keeps its last content until the closing animation ends', async () => {
  const queryContent = () => screen.queryByText('Remove Elif', { includeHiddenElements: true });
  await jest.advanceTimersByTimeAsync(1000);

  pressButton('Remove Elif');

  expect(queryContent()).toBeOnTheScreen();
  await waitForElementToBeRemoved(queryContent);
});

test('stays open when it is reopened during the closing animation', async () => {
  await jest.advanceTimersByTimeAsync(1000);
  pressButton('Dismiss');

  pressButton('Open');
  await jest.advanceTimersByTimeAsync(1000);

  expect(screen.getByRole('button', { name: 'Remove Elif' })).toBeOnTheScreen();
});
