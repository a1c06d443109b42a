import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { CodeStep } from './CodeStep';
import { UnconfirmedAccountStep } from './UnconfirmedAccountStep';

export function CodeSignInFlow({ email, linkCode, onDone, onCancel }) {
  const { account } = useServices();
  const [verifiedCode, setVerifiedCode] = useState(null);

  async function signIn(fields) {
    await account.signInWithCode({ email, ...fields });
    onDone();
  }

  async function submitCode(code) {
    try {
      await signIn({ code });
    } catch (error) {
      if (error.code !== 'account_unconfirmed') {
        throw error;
      }
      setVerifiedCode(code);
    }
  }

  return verifiedCode ? (
    <UnconfirmedAccountStep
      email={email}
      onSubmit={choice => signIn({ code: verifiedCode, ...choice })}
      onCancel={onCancel}
    />
  ) : (
    <CodeStep
      email={email}
      linkCode={linkCode}
      submitLabel="Sign in"
      onSubmit={submitCode}
      onCancel={onCancel}
    />
  );
}
