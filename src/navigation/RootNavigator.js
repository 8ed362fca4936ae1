import {NavigationContainer} from '@react-navigation/native';
import {useIsRestoring} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useAccountQuery} from '../queries/account';
import {selectSessionStatus} from '../redux/sessionSlice';
import {AccountLoadingScreen} from '../screens/auth/AccountLoadingScreen';
import {createNavigationTheme, useTheme} from '../theme';
import {AuthStack} from './AuthStack';
import {MainStack} from './MainStack';
import {OnboardingStack} from './OnboardingStack';

function ThemedNavigationContainer({children}) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return <NavigationContainer theme={navigationTheme}>{children}</NavigationContainer>;
}

function SignedInNavigator() {
  const accountQuery = useAccountQuery();
  if (!accountQuery.data) {
    return <AccountLoadingScreen accountQuery={accountQuery} />;
  }
  const {isOnboarded} = accountQuery.data;
  // The two stacks share route names; the key keeps one's history out of the other.
  return (
    <ThemedNavigationContainer key={isOnboarded ? 'main' : 'onboarding'}>
      {isOnboarded ? <MainStack /> : <OnboardingStack />}
    </ThemedNavigationContainer>
  );
}

export function RootNavigator() {
  const sessionStatus = useSelector(selectSessionStatus);
  const isRestoringCache = useIsRestoring();

  if (sessionStatus === 'restoring' || isRestoringCache) {
    return null;
  }
  if (sessionStatus === 'signedIn') {
    return <SignedInNavigator />;
  }
  return (
    <ThemedNavigationContainer>
      <AuthStack />
    </ThemedNavigationContainer>
  );
}
