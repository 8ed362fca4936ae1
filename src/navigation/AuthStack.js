import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {SignInCodeScreen} from '../screens/auth/SignInCodeScreen';
import {ROUTES} from './routes';

const Stack = createNativeStackNavigator();

export function AuthStack() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name={ROUTES.SignIn} component={SignInScreen} />
      <Stack.Screen name={ROUTES.SignInCode} component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}
