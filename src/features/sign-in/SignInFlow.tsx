import { useState, type ReactNode } from 'react';
import { useSession } from '@/contexts/account';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { NameStep } from './NameStep';

export function SignInFlow(): ReactNode {
  const { user } = useSession();
  return user ? <NameStep /> : <EmailThenCode />;
}

function EmailThenCode(): ReactNode {
  const [{ email, sent }, setRequest] = useState({ email: '', sent: false });
  return sent ? (
    <CodeStep email={email} onChangeEmail={() => setRequest({ email, sent: false })} />
  ) : (
    <EmailStep email={email} onSent={to => setRequest({ email: to, sent: true })} />
  );
}
