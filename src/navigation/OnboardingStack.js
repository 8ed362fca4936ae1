import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {FactReviewScreen} from '../screens/facts/FactReviewScreen';
import {TargetsScreen} from '../screens/onboarding/TargetsScreen';
import {UploadResumeScreen} from '../screens/onboarding/UploadResumeScreen';
import {WelcomeScreen} from '../screens/onboarding/WelcomeScreen';
import {DeleteAccountScreen} from '../screens/settings/DeleteAccountScreen';
import {PrivacyScreen} from '../screens/settings/PrivacyScreen';
import {ROUTES} from './routes';

const Stack = createNativeStackNavigator();

export function OnboardingStack() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name={ROUTES.Welcome} component={WelcomeScreen} />
      <Stack.Screen name={ROUTES.UploadResume} component={UploadResumeScreen} />
      <Stack.Screen name={ROUTES.FactReview} component={FactReviewScreen} />
      <Stack.Screen name={ROUTES.Targets} component={TargetsScreen} />
      <Stack.Screen name={ROUTES.Privacy} component={PrivacyScreen} />
      <Stack.Screen name={ROUTES.DeleteAccount} component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
