import type { RouteProp } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenLockGate } from '@/components/lock/ScreenLockGate';
import { useOptionalIdentity } from '@/hooks/useIdentity';
import { AddMembersScreen } from '@/screens/AddMembersScreen';
import { BackupScreen } from '@/screens/BackupScreen';
import { BlockedPeopleScreen } from '@/screens/BlockedPeopleScreen';
import { ChatInfoScreen } from '@/screens/ChatInfoScreen';
import { ChatScreen } from '@/screens/ChatScreen';
import { ChatsScreen } from '@/screens/ChatsScreen';
import { EditGroupScreen } from '@/screens/EditGroupScreen';
import { ForwardScreen } from '@/screens/ForwardScreen';
import { GroupDetailsScreen } from '@/screens/GroupDetailsScreen';
import { GroupInfoScreen } from '@/screens/GroupInfoScreen';
import { MessageInfoScreen } from '@/screens/MessageInfoScreen';
import { NearbyScreen } from '@/screens/NearbyScreen';
import { NewGroupScreen } from '@/screens/NewGroupScreen';
import { NewPollScreen } from '@/screens/NewPollScreen';
import { OnboardingScreen } from '@/screens/OnboardingScreen';
import { PhotoPreviewScreen } from '@/screens/PhotoPreviewScreen';
import { PhotoViewerScreen } from '@/screens/PhotoViewerScreen';
import { RestoreScreen } from '@/screens/RestoreScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';

import type { RouteParameters } from './routes';

const Stack = createNativeStackNavigator<RouteParameters>();

interface ScreenLayoutProps {
  route: RouteProp<RouteParameters>;
  children: ReactElement;
}

function renderScreenLayout({ route: { params }, children }: ScreenLayoutProps): ReactElement {
  const chatId = params && 'chatId' in params ? params.chatId : null;
  return (
    <ScreenLockGate key={chatId} chatId={chatId}>
      {children}
    </ScreenLockGate>
  );
}

/** No screen has a modal `presentation`, because iOS would draw it above the sheets, the notices and the lock. */
export function RootNavigator(): ReactElement {
  const hasIdentity = useOptionalIdentity() !== null;
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      screenLayout={renderScreenLayout}
    >
      {hasIdentity ? (
        <>
          <Stack.Screen name="Chats" component={ChatsScreen} />
          <Stack.Screen name="Nearby" component={NearbyScreen} />
          {/* From iOS 26 a right swipe anywhere goes back by default, which would take over swipe to reply. */}
          <Stack.Screen name="Chat" component={ChatScreen} options={{ fullScreenGestureEnabled: false }} />
          <Stack.Screen name="ChatInfo" component={ChatInfoScreen} />
          <Stack.Screen name="GroupInfo" component={GroupInfoScreen} />
          <Stack.Screen name="NewGroup" component={NewGroupScreen} />
          <Stack.Screen name="GroupDetails" component={GroupDetailsScreen} />
          <Stack.Screen name="MessageInfo" component={MessageInfoScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Group
            screenOptions={{
              animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
              animationDuration: 300,
            }}
          >
            <Stack.Screen name="EditGroup" component={EditGroupScreen} />
            <Stack.Screen name="AddMembers" component={AddMembersScreen} />
            <Stack.Screen name="NewPoll" component={NewPollScreen} />
            <Stack.Screen name="Forward" component={ForwardScreen} />
            <Stack.Screen
              name="PhotoPreview"
              component={PhotoPreviewScreen}
              options={{ gestureEnabled: false }}
            />
          </Stack.Group>
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={{ animation: 'fade', animationDuration: 200, gestureEnabled: false }}
          />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Screen name="Restore" component={RestoreScreen} />
    </Stack.Navigator>
  );
}
