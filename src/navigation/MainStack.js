import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {DocumentPreviewScreen} from '../screens/documents/DocumentPreviewScreen';
import {DraftReviewScreen} from '../screens/drafts/DraftReviewScreen';
import {DraftingScreen} from '../screens/drafts/DraftingScreen';
import {FactReviewScreen} from '../screens/facts/FactReviewScreen';
import {ProfileScreen} from '../screens/facts/ProfileScreen';
import {UploadResumeScreen} from '../screens/onboarding/UploadResumeScreen';
import {PasteLinkScreen} from '../screens/postings/PasteLinkScreen';
import {PostingWebViewScreen} from '../screens/postings/PostingWebViewScreen';
import {QuestionsScreen} from '../screens/postings/QuestionsScreen';
import {DraftQueueScreen} from '../screens/searches/DraftQueueScreen';
import {DeleteAccountScreen} from '../screens/settings/DeleteAccountScreen';
import {PrivacyScreen} from '../screens/settings/PrivacyScreen';
import {StoreScreen} from '../screens/store/StoreScreen';
import {usePurchaseRecovery} from '../screens/store/usePurchaseRecovery';
import {ApplicationDetailScreen} from '../screens/tracker/ApplicationDetailScreen';
import {useOfflineCopies} from '../screens/tracker/sync/useOfflineCopies';
import {useReminders} from '../screens/tracker/sync/useReminders';
import {MainTabs} from './MainTabs';
import {ROUTES} from './routes';

const Stack = createNativeStackNavigator();

export function MainStack() {
  usePurchaseRecovery();
  useOfflineCopies();
  useReminders();
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name={ROUTES.Tabs} component={MainTabs} />
      <Stack.Screen name={ROUTES.PasteLink} component={PasteLinkScreen} />
      <Stack.Screen name={ROUTES.Questions} component={QuestionsScreen} />
      <Stack.Screen name={ROUTES.Drafting} component={DraftingScreen} />
      <Stack.Screen name={ROUTES.DraftReview} component={DraftReviewScreen} />
      <Stack.Screen name={ROUTES.ApplicationDetail} component={ApplicationDetailScreen} />
      <Stack.Screen name={ROUTES.DocumentPreview} component={DocumentPreviewScreen} />
      <Stack.Screen name={ROUTES.PostingWebView} component={PostingWebViewScreen} />
      <Stack.Screen name={ROUTES.DraftQueue} component={DraftQueueScreen} />
      <Stack.Screen name={ROUTES.Store} component={StoreScreen} />
      <Stack.Screen name={ROUTES.Privacy} component={PrivacyScreen} />
      <Stack.Screen name={ROUTES.DeleteAccount} component={DeleteAccountScreen} />
      <Stack.Screen name={ROUTES.Profile} component={ProfileScreen} />
      <Stack.Screen name={ROUTES.UploadResume} component={UploadResumeScreen} />
      <Stack.Screen name={ROUTES.FactReview} component={FactReviewScreen} />
    </Stack.Navigator>
  );
}
