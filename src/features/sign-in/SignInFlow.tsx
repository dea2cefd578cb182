import { useState, type ReactNode } from 'react';
import { displayEmail } from '@core/email';
import { useSession } from '@/contexts/account';
import { useTexts } from '@/contexts/language';
import { SIGN_IN_TEXTS } from '@/lang/sign-in';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { NameStep } from './NameStep';
import { useSentCode } from './sent-code';

export function SignInFlow(): ReactNode {
  const { user } = useSession();
  return user ? <NameStep /> : <EmailThenCode />;
}

function EmailThenCode(): ReactNode {
  const t = useTexts(SIGN_IN_TEXTS);
  const sent = useSentCode();
  const [abandoned, setAbandoned] = useState('');
  const { email } = sent.to;

  if (!sent.isKnown) return null;
  if (!email) return <EmailStep email={abandoned} onSent={sent.onSent} />;
  return (
    <CodeStep
      to={sent.to}
      address={displayEmail(email)}
      backLabel={t.changeEmail}
      onBack={() => {
        setAbandoned(displayEmail(email));
        sent.abandon();
      }}
    />
  );
}
