import { useState } from 'react';
import { useSelector } from 'react-redux';
import { AccountOverview } from './AccountOverview';
import { CodeSignInFlow } from './CodeSignInFlow';
import { ConfirmEmailStep } from './ConfirmEmailStep';
import { CredentialsStep } from './CredentialsStep';
import { NewPasswordStep } from './NewPasswordStep';
import { SwitchAccountStep } from './SwitchAccountStep';

/**
 * Every account state with its heading, without a frame or navigation.
 * `link` is the `{email, code}` of an opened sign-in link, and `footer` is
 * shown below the sign-in form and the overview.
 */
export function AccountContent({ link, onLinkHandled, footer }) {
  const { status, email, pendingEmail } = useSelector(state => state.account);
  /** 'code', 'newPassword', or null for the sign-in form or the overview. */
  const [step, setStep] = useState(null);
  const [codeRequest, setCodeRequest] = useState(null);
  const isSignedIn = status === 'signedIn';

  function closeStep(nextStep = null) {
    setStep(nextStep);
    onLinkHandled?.();
  }

  function openCodeStep(request) {
    setCodeRequest(request);
    setStep('code');
  }

  if (pendingEmail) {
    return <SwitchAccountStep email={pendingEmail} />;
  }

  if (link || step === 'code') {
    const codeEmail = link?.email ?? codeRequest.email;
    const isPasswordNext =
      step === 'newPassword' ||
      (step === 'code' && codeRequest.purpose === 'resetPassword');
    const Step =
      isSignedIn && codeEmail === email ? ConfirmEmailStep : CodeSignInFlow;
    return (
      <Step
        key={link?.code}
        email={codeEmail}
        linkCode={link?.code}
        onDone={() => closeStep(isPasswordNext ? 'newPassword' : null)}
        onCancel={() => closeStep()}
      />
    );
  }

  if (isSignedIn && step === 'newPassword') {
    return <NewPasswordStep email={email} onClose={() => closeStep()} />;
  }

  return (
    <>
      {isSignedIn ? (
        <AccountOverview
          onConfirmEmail={() => openCodeStep({ email, purpose: 'confirm' })}
          onSetPassword={() => setStep('newPassword')}
        />
      ) : (
        <CredentialsStep
          initialEmail={email ?? codeRequest?.email ?? ''}
          onCodeSent={openCodeStep}
        />
      )}
      {footer}
    </>
  );
}
