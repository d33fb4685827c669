import { createContext, type ReactNode, useState } from 'react';
import { ConfirmSheet, type Question } from '@/components/ConfirmSheet';
import { useRequired } from './required';

const ConfirmContext = createContext<((question: Question) => void) | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [question, setQuestion] = useState<Question | null>(null);
  return (
    <ConfirmContext value={setQuestion}>
      {children}
      {question && <ConfirmSheet {...question} onClose={() => setQuestion(null)} />}
    </ConfirmContext>
  );
}

/** Asks before something that cannot be undone. */
export const useConfirm = () => useRequired(ConfirmContext, 'ConfirmProvider');
