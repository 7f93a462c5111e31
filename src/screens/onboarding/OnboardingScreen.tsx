import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { RestoreScreen } from '../backup/RestoreScreen';
import { WelcomeScreen } from './WelcomeScreen';

const Stack = createNativeStackNavigator();

/** Shows while there is no business: the owner creates one or restores a backup. */
export function OnboardingScreen() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
    </Stack.Navigator>
  );
}
