import { useState } from 'react';
import type { Routes } from '@/navigation/routes';
import { CodeStep } from './CodeStep';
import { IdentifierStep } from './IdentifierStep';

export function SignInScreen({ route }: { route: { params?: Routes['Invite'] } }) {
  const [typed, setTyped] = useState({ identifier: '', inviteCode: route.params?.code ?? '' });
  const [sentTo, setSentTo] = useState<string>();

  if (sentTo) {
    return (
      <CodeStep
        identifier={sentTo}
        inviteCode={typed.inviteCode}
        onBack={() => setSentTo(undefined)}
      />
    );
  }
  return (
    <IdentifierStep
      values={typed}
      onSent={(identifier, values) => {
        setTyped(values);
        setSentTo(identifier);
      }}
    />
  );
}
