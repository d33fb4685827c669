import { CODE_LENGTH } from '@lotlap/domain';
import { useEffect, useState } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CodeBoxes } from '@/components/Form/CodeBoxes';
import { Column } from '@/components/Layout';
import { toast } from '@/components/Toaster';
import { RESEND_CODE_S } from '@/constants/timing';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { messageOf } from '@/utils/text';

export function CodeEntry({ email, onBack }: { email: string; onBack: () => void }) {
  const { api } = useServices();
  const { signIn } = useSession();
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  const [waitS, setWaitS] = useState(RESEND_CODE_S);

  useEffect(() => {
    if (waitS === 0) return;
    const timer = setTimeout(() => setWaitS(waitS - 1), 1000);
    return () => clearTimeout(timer);
  }, [waitS]);

  const verify = useAction((digits: string) =>
    signIn(email, digits).catch((error) => {
      setProblem(messageOf(error));
      setCode('');
    }),
  );
  const resend = useAction(async () => {
    await api.auth.requestCode(email);
    setWaitS(RESEND_CODE_S);
    setProblem(null);
    toast.success('A new code is on its way');
  });

  function type(digits: string) {
    setCode(digits);
    setProblem(null);
    if (digits.length === CODE_LENGTH) verify.run(digits);
  }

  return (
    <>
      <Column>
        <CodeBoxes value={code} busy={verify.busy} wrong={problem !== null} onChange={type} />
        {problem !== null && (
          <AppText role="alert" size="small" weight="medium" tone="error">
            {problem}
          </AppText>
        )}
      </Column>
      <Column>
        <Button
          label={waitS > 0 ? `Resend in ${waitS} s` : 'Resend the code'}
          variant="secondary"
          disabled={waitS > 0}
          busy={resend.busy}
          onPress={() => resend.run()}
        />
        <Button label="Use another address" variant="link" onPress={onBack} />
      </Column>
    </>
  );
}
