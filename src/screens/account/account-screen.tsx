import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/base/icon-button';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useAccount } from '@/store/selectors';

import { AccountOverview } from './account-overview';
import { PasswordReset } from './password-reset';
import { SignInForm } from './sign-in-form';

function SignedOutScreen(): ReactElement {
  /** The email that was typed when the user chose to reset the password. */
  const [resetEmail, setResetEmail] = useState<string | null>(null);
  if (resetEmail === null) {
    return (
      <Screen>
        <Header title="Account" />
        <SignInForm onForgotPassword={setResetEmail} />
      </Screen>
    );
  }
  const closeReset = (): void => setResetEmail(null);
  return (
    <Screen>
      <Header
        title="Account"
        leading={<IconButton icon="chevron-back" label="Back" onPress={closeReset} />}
      />
      <PasswordReset initialEmail={resetEmail} onBack={closeReset} />
    </Screen>
  );
}

export function AccountScreen(): ReactElement {
  const account = useAccount();
  return account ? <AccountOverview account={account} /> : <SignedOutScreen />;
}
