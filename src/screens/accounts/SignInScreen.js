import { useState } from 'react';
import { formatPhone } from '../../../rules/phone';
import { SECOND } from '../../../rules/time';
import CodeStep from '../../components/accounts/CodeStep';
import PhoneStep from '../../components/accounts/PhoneStep';
import WelcomePage from '../../components/accounts/WelcomePage';
import { useCameToDelete } from '../../hooks/privacy';

const PROMISE = 'Homes, flatmates and used goods from verified people.';

const SignInScreen = () => {
  const [{ phone, resendAt }, setStep] = useState({ phone: '' });
  const title = useCameToDelete() ? 'Sign in to delete your account' : 'Sign in or join';
  const onSent = (sent) =>
    setStep({ phone: sent.phone, resendAt: Date.now() + sent.resendAfterSeconds * SECOND });

  return resendAt ? (
    <WelcomePage
      promise={PROMISE}
      title="Enter the code"
      lead={`We texted it to ${formatPhone(phone)}.`}
    >
      <CodeStep
        key={resendAt}
        phone={phone}
        resendAt={resendAt}
        onSent={onSent}
        onChangeNumber={() => setStep({ phone })}
      />
    </WelcomePage>
  ) : (
    <WelcomePage promise={PROMISE} title={title} lead="We will text you a code.">
      <PhoneStep typed={phone.replace('+91', '')} onSent={onSent} />
    </WelcomePage>
  );
};

export default SignInScreen;
