import type {JSX} from 'react';
import {useSession} from '../hooks/useSession';
import {BusinessPickerScreen} from '../screens/businesses/BusinessPickerScreen';
import {SignInScreen} from '../screens/signIn/SignInScreen';
import {BusinessNavigator} from './BusinessNavigator';
import {ScreenProviders} from './ScreenProviders';

/** The keys give each user and business its own state, so nothing carries over to the next. */
export function RootNavigator(): JSX.Element {
  const userId = useSession(({session}) => session?.user.id);
  const businessId = useSession(({session}) => session?.business?.id);
  if (userId && businessId) {
    return (
      <BusinessNavigator
        key={`${userId}:${businessId}`}
        userId={userId}
        businessId={businessId}
      />
    );
  }
  return (
    <ScreenProviders key={userId}>
      {userId ? <BusinessPickerScreen userId={userId} /> : <SignInScreen />}
    </ScreenProviders>
  );
}
