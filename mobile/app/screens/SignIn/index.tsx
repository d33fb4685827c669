import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@lotlap/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { Button } from '@/components/Button';
import { TextField } from '@/components/Form/TextField';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Helper } from '@/components/Section';
import { space } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { CodeEntry } from './CodeEntry';

export function SignIn() {
  const { api } = useServices();
  const { expired } = useSession();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: '' },
  });
  const request = useAction(async ({ email }: { email: string }) => {
    await api.auth.requestCode(email);
    setSentTo(email);
  });
  const submit = () => handleSubmit(request.run)();

  return (
    <Screen title="Lotlap" left={null}>
      <Column gap="block" style={styles.form}>
        <Column style={styles.brand}>
          <BrandMark size={64} />
          <Helper centered>One lap round the car. A tour that sells it.</Helper>
        </Column>
        <Column gap="hair">
          <AppText role="heading" aria-level={2} size="page" weight="semibold">
            {sentTo ? 'Enter your code' : 'Sign in'}
          </AppText>
          <Helper>
            {sentTo
              ? `If ${sentTo} has an account, a six-digit code is on its way.`
              : 'We will e-mail you a one-time code.'}
          </Helper>
        </Column>
        {sentTo ? (
          <CodeEntry email={sentTo} onBack={() => setSentTo(null)} />
        ) : (
          <>
            {expired && (
              <Notice
                tone="warning"
                message="Your session has ended. Any unsent work is kept, and uploads once you sign in again."
              />
            )}
            <TextField
              control={control}
              name="email"
              label="E-mail address"
              inputMode="email"
              autoCapitalize="none"
              autoComplete="email"
              autoCorrect={false}
              enterKeyHint="send"
              onSubmitEditing={submit}
            />
            <Button label="Send code" busy={request.busy} onPress={submit} />
            <Helper centered>New here? Ask your manager to add you.</Helper>
          </>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  brand: { alignItems: 'center', paddingVertical: space.card },
});
