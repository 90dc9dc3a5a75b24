import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { BankIdentity } from '@/components/auth/BankIdentity';
import { SignInForm } from '@/components/auth/SignInForm';
import { WaitingCollectionsNotice } from '@/components/auth/WaitingCollectionsNotice';
import { AppVersion } from '@/components/settings/AppVersion';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';

/** Keeps the Sign in button above the keyboard from either field. */
const FORM_HEIGHT_BELOW_EMAIL = 200;

export default function SignInScreen() {
  const router = useRouter();
  return (
    <Screen keyboardMargin={FORM_HEIGHT_BELOW_EMAIL}>
      <View style={styles.body}>
        <BankIdentity />
        <WaitingCollectionsNotice />
        <SignInForm onCodeSent={(params) => router.navigate({ pathname: '/code', params })} />
      </View>
      <AppVersion />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
